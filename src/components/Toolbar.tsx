import {StyleSheet, View, type ViewProps} from 'react-native';
import {space, themedStyles} from '../theme';

/** A second row of the header, which it joins by covering its hairline. */
export const Toolbar = ({style, ...rest}: ViewProps) => (
  <View {...rest} style={[useStyles().toolbar, style]} />
);

const useStyles = themedStyles(colors => ({
  toolbar: {
    marginTop: -StyleSheet.hairlineWidth,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
