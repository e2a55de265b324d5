import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Toggle, type ToggleProps} from './Toggle';
import {Touchable} from './Touchable';

interface LabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
}

const RowLabel = ({label, hint, icon, danger}: LabelProps) => (
  <>
    {icon && <Icon name={icon} color={danger ? 'error' : 'accent'} />}
    <View style={styles.words}>
      <Text color={danger ? 'error' : 'text'}>{label}</Text>
      {!!hint && (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  </>
);

interface RowProps extends LabelProps {
  onPress?(): void;
  trailing?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  disabled?: boolean;
}

/** An icon row, for a `Card flush` or a sheet. */
export const Row = ({onPress, trailing, chevron, disabled, ...label}: RowProps) => {
  const content = (
    <>
      <RowLabel {...label} />
      {trailing}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

export const SwitchRow = ({icon, ...toggle}: LabelProps & ToggleProps) => (
  <Toggle {...toggle} style={styles.row}>
    <RowLabel label={toggle.label} hint={toggle.hint} icon={icon} />
  </Toggle>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: {flex: 1},
});
