import {Platform} from 'react-native';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {control: 8, card: 12, sheet: 20, pill: 999} as const;

export const TOUCH_TARGET = 44;

/** iOS finds a font by its PostScript name, and Android by its file's. */
export const fonts = Platform.select({
  ios: {regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold'},
  default: {regular: 'NotoSansJP_400Regular', bold: 'NotoSansJP_700Bold'},
});

export const typeScale = {
  headline: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 32},
  price: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 28},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 26},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
} as const;

/** The cap on the system's text scale: WCAG's 200%. Beyond it, prices wrap mid-number. */
export const MAX_FONT_SCALE = 2;

/** The cap in a bar that does not scroll, which would otherwise leave no room for the content. */
export const BAR_FONT_SCALE = 1.3;

export const pressedStyle = {opacity: 0.6} as const;
export const disabledStyle = {opacity: 0.45} as const;

/** The shape of a tag or badge. */
export const pillStyle = {
  maxWidth: '100%',
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingHorizontal: space.sm,
  paddingVertical: 2,
  // Fully round at one line, without cutting into text that wraps.
  borderRadius: radius.card,
} as const;

/** A row of text and pills that wraps. */
export const wrappingRowStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: space.sm,
  rowGap: space.xs,
} as const;
