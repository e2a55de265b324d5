import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Toggle, type ToggleProps} from './Toggle';
import {Touchable} from './Touchable';
import {WithTrailing} from './WithTrailing';

interface LabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  trailing?: ReactNode;
}

const RowLabel = ({label, hint, icon, danger, trailing}: LabelProps) => (
  <>
    {icon && <Icon name={icon} color={danger ? 'error' : 'accent'} />}
    <WithTrailing trailing={trailing}>
      <Text color={danger ? 'error' : 'text'}>{label}</Text>
      {!!hint && (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      )}
    </WithTrailing>
  </>
);

interface RowProps extends LabelProps {
  onPress?(): void;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  disabled?: boolean;
}

/** An icon row, for a `Card flush` or a sheet. */
export const Row = ({onPress, chevron, disabled, ...label}: RowProps) => {
  const content = (
    <>
      <RowLabel {...label} />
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
});
