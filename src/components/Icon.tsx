import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const Icon = ({name, size = 24, color = 'textMuted'}: Props) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />
);
