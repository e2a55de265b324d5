import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {radius, space, themedStyles, TOUCH_TARGET} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  label: string;
  onPress(): void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
}

export const Chip = ({label, onPress, selected, role = 'checkbox', icon, children}: Props) => {
  const styles = useStyles();
  const ink = selected ? 'accentText' : 'text';
  const shownIcon = icon ?? (selected && role === 'checkbox' ? 'check' : null);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : !!selected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
        <Text variant="detail" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
};

export const ChipGroup = ({label, children}: PropsWithChildren<{label: string}>) => (
  <View role="group" aria-label={label} style={useStyles().group}>
    {children}
  </View>
);

const useStyles = themedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  target: {minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center'},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
}));
