import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, size, type Colors } from './tokens';

export * from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}
