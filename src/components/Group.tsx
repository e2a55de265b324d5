import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider} from './Card';
import {Text} from './Text';
import {space} from '../theme';

interface Props extends PropsWithChildren {
  title?: string;
  /** A banner between the title and the rows. */
  notice?: ReactNode;
}

/** A titled card of rows, with a hairline between each two. */
export const Group = ({title, notice, children}: Props) => (
  <View style={styles.group}>
    {!!title && (
      <Text role="heading" variant="detail" bold color="textMuted" style={styles.title}>
        {title}
      </Text>
    )}
    {notice}
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: space.sm, marginTop: space.sm},
  title: {paddingHorizontal: space.xs},
});
