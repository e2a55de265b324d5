import {StyleSheet} from 'react-native';
import {BAR_FONT_SCALE, space, TOUCH_TARGET, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** A small button that sits in a line of text. */
export const TextButton = (props: Action & {color?: ColorName}) => {
  const {label, onPress, icon, color = 'accentText'} = props;
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="detail" bold color={color} maxFontSizeMultiplier={BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
