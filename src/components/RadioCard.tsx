import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {WithTrailing} from './WithTrailing';

interface Props {
  title: string;
  hint: string;
  /** A pill beside the title. */
  tag?: ReactNode;
  trailing?: ReactNode;
  selected: boolean;
  onPress(): void;
}

export const RadioCard = ({title, hint, tag, trailing, selected, onPress}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}>
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        color={selected ? 'primary' : 'outline'}
      />
      <WithTrailing trailing={trailing}>
        <View style={styles.title}>
          <Text bold>{title}</Text>
          {tag}
        </View>
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      </WithTrailing>
    </Touchable>
  );
};

export const RadioCards = ({label, children}: PropsWithChildren<{label: string}>) => (
  <View role="radiogroup" aria-label={label} style={useStyles().group}>
    {children}
  </View>
);

const useStyles = themedStyles(colors => ({
  group: {gap: space.sm},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
}));
