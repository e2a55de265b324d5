import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';

/** Text with a value at its right, which moves below when large text leaves too little room. */
export const WithTrailing = ({trailing, children}: PropsWithChildren<{trailing: ReactNode}>) => (
  <View style={styles.container}>
    <View style={styles.text}>{children}</View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  text: {flexGrow: 1, flexBasis: '50%'},
});
