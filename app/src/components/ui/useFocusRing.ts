import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Tracks an input's focus for its frame, and gives the input the theme's colours. */
export function useFocusRing({ onFocus, onBlur }: Pick<TextInputProps, 'onFocus' | 'onBlur'> = {}) {
  const { colors, shadows, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const inputProps: TextInputProps = {
    placeholderTextColor: colors.quiet,
    cursorColor: colors.link,
    keyboardAppearance: dark ? 'dark' : 'light',
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return { ring: focused && { borderColor: colors.brand, boxShadow: shadows.focus }, inputProps };
}
