import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, space, themedStyles} from '../theme';

interface Props extends ViewProps {
  /** Without padding, for rows that bring their own. */
  flush?: boolean;
}

export const Card = ({flush, style, ...rest}: Props) => {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, !flush && styles.padded, style]} />;
};

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  padded: {padding: space.lg, gap: space.lg},
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
}));
