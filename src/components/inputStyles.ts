import {fonts, radius, space, themedStyles, TOUCH_TARGET, typeScale} from '../theme';

/** The filled grey box of a text field, a search bar or a picker. */
export const useInputStyles = themedStyles(colors => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  value: {flex: 1},
  multiline: {minHeight: 140, paddingVertical: space.md, textAlignVertical: 'top'},
  barBox: {minHeight: 0, height: TOUCH_TARGET, paddingLeft: space.sm, paddingRight: 0},
  barInput: {paddingLeft: space.xs},
}));
