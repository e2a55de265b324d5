import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../i18n/describeError';
import {useIsOffline} from '../stores/connection';
import {
  BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  radius,
  space,
  TONES,
  TOUCH_TARGET,
  useTheme,
  type Tone,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {showError} from './notices';
import {Text} from './Text';
import {TextButton, type Action} from './TextButton';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Action;
  /** For use among cards, not from edge to edge. */
  rounded?: boolean;
}

export const Banner = ({icon, message, tone = 'warning', action, rounded}: Props) => {
  const {ink, ground} = TONES[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View aria-live="polite" style={[styles.banner, rounded && styles.rounded, {backgroundColor}]}>
      <Icon name={icon} size={20} color={ink} />
      <Text
        variant="detail"
        color={ink}
        maxFontSizeMultiplier={rounded ? MAX_FONT_SCALE : BAR_FONT_SCALE}
        style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={ink} />}
    </View>
  );
};

export const OfflineBanner = () => {
  const {t} = useTranslation();
  return useIsOffline() && <Banner icon="cloud-off-outline" message={t('common.offlineBanner')} />;
};

/** The error state of one part of a screen. */
export const ErrorBanner = ({error, onRetry}: {error: unknown; onRetry(): void}) => {
  const {t} = useTranslation();
  const action = {label: t('common.retry'), onPress: onRetry};
  return (
    <Banner rounded icon="cloud-alert-outline" message={describeError(error)} action={action} />
  );
};

interface RefreshBannerProps {
  /** Why the last refresh failed. Falsy when it did not, or when nothing is cached. */
  error: unknown;
  onRetry(): Promise<unknown>;
}

/** Marks the content below as cached, while offline or after a failed refresh. */
export const RefreshBanner = ({error, onRetry}: RefreshBannerProps) => {
  const {t} = useTranslation();
  return useIsOffline() || !error ? (
    <OfflineBanner />
  ) : (
    <Banner
      icon="cloud-alert-outline"
      message={t('common.refreshFailed')}
      action={{label: t('common.retry'), onPress: () => onRetry().catch(showError)}}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  rounded: {borderRadius: radius.control, paddingHorizontal: space.md},
  message: {flex: 1, paddingVertical: space.sm},
});
