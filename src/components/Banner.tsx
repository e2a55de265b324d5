import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../stores/connection';
import {radius, space, TONES, TOUCH_TARGET, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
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
      <Text variant="detail" color={ink} style={styles.message}>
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
