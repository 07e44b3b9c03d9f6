import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { memoizeByKey } from '@/domain/memoize';
import { type Palette, PALETTES } from '@/theme/colors';
import { STACKED_LAYOUT_FONT_SCALE } from '@/theme/typography';

interface Theme {
  readonly colors: Palette;
  readonly isDark: boolean;
  /** Whether the system text size is large enough that side-by-side content must stack. */
  readonly isLargeText: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: PALETTES.light,
  isDark: false,
  isLargeText: false,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isLargeText = useWindowDimensions().fontScale >= STACKED_LAYOUT_FONT_SCALE;
  const theme = { colors: isDark ? PALETTES.dark : PALETTES.light, isDark, isLargeText };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByKey((colors: Palette) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
