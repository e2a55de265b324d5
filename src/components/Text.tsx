import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {fonts, MAX_FONT_SCALE, typeScale, useTheme, type ColorName} from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export const Text = ({variant = 'body', color = 'text', bold, centered, style, ...rest}: Props) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[
        styles.text,
        typeScale[variant],
        {color: colors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  bold: {fontFamily: fonts.bold},
  centered: {textAlign: 'center'},
});
