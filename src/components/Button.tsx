import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {ink: 'onPrimary', ground: 'primary'},
  secondary: {ink: 'accentText', ground: 'accentSoft'},
  danger: {ink: 'error', ground: 'errorSoft'},
  plain: {ink: 'accentText', ground: null},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({label, onPress, variant, icon, busy, disabled, style}: ButtonProps) => {
  const {colors} = useTheme();
  const {ink, ground} = VARIANTS[variant ?? 'primary'];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, ground && {backgroundColor: colors[ground]}, style]}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text bold centered color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
});
