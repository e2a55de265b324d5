import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, TOUCH_TARGET, useTheme, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  ground?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({icon, label, onPress, color, ground, size, disabled, style}: Props) => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, ground && {backgroundColor: colors[ground]}, style]}>
      <Icon name={icon} color={color ?? 'text'} size={size} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
