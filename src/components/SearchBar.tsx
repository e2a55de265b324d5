import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {BAR_FONT_SCALE, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {useInputStyles} from './inputStyles';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  icon?: IconName;
  disabled?: boolean;
}

export const SearchBar = ({
  label,
  value,
  onChange,
  onSubmit,
  icon = 'magnify',
  disabled,
}: Props) => {
  const styles = useInputStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.barBox, focused && styles.focused]}>
      <Icon name={icon} size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        readOnly={disabled}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        style={[styles.input, styles.barInput]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};
