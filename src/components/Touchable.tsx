import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {disabledStyle, pressedStyle} from '../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape, which dims while pressed or disabled. */
export const Touchable = ({style, ...rest}: Props) => (
  <Pressable
    role="button"
    {...rest}
    style={({pressed}) => [style, pressed && pressedStyle, rest.disabled && disabledStyle]}
  />
);
