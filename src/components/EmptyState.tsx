import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../i18n/describeError';
import {radius, space, TONES, useTheme, type Tone} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
  tone?: Tone;
}

export const EmptyState = ({icon, title, hint, action, tone = 'accent', children}: Props) => {
  const {ink, ground} = TONES[tone];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, {backgroundColor}]}>
        <Icon name={icon} size={64} color={tone === 'accent' ? 'accent' : ink} />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {!!hint && (
        <Text color="textMuted" centered style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
};

export const ErrorState = ({error, onRetry}: {error: unknown; onRetry(): void}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('common.loadFailed')}
      hint={describeError(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  disc: {padding: space.xl, marginBottom: space.md, borderRadius: radius.pill},
  hint: {maxWidth: 320},
  action: {marginTop: space.lg, paddingHorizontal: space.xl},
});
