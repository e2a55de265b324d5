import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {MAX_FONT_SCALE, useTheme} from '../theme';
import {Field, type FieldProps} from './Field';
import {useInputStyles} from './inputStyles';
import {Text} from './Text';

interface Props extends FieldProps, TextInputProps {
  /** A unit shown before the text, such as ¥. */
  prefix?: string;
  /** Marks the field when its error is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const TextField = ({label, hint, error, prefix, invalid, style, ...input}: Props) => {
  const styles = useInputStyles();
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, focused && styles.focused, (invalid || !!error) && styles.invalid]}>
        {!!prefix && <Text color="textMuted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
      </View>
    </Field>
  );
};
