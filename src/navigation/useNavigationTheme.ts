import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {fonts, useTheme} from '../theme';

// Each weight is a family of its own, so none may be made bolder still.
const regular = {fontFamily: fonts.regular, fontWeight: 'normal'} as const;
const bold = {fontFamily: fonts.bold, fontWeight: 'normal'} as const;

export function useNavigationTheme(): Theme {
  const {dark, colors} = useTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
      fonts: {regular, medium: bold, bold, heavy: bold},
    }),
    [dark, colors],
  );
}
