import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

export const FieldError = ({children}: PropsWithChildren) => (
  <Text role="alert" aria-live="polite" variant="detail" color="error">
    {children}
  </Text>
);

export const Field = ({label, hint, error, children}: PropsWithChildren<FieldProps>) => (
  <View style={styles.field}>
    <Text variant="detail" bold>
      {label}
    </Text>
    {children}
    {!!error && <FieldError>{error}</FieldError>}
    {!error && !!hint && (
      <Text variant="detail" color="textMuted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs + 2},
});
