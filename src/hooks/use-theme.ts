import { StyleSheet, useColorScheme } from "react-native";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";

export function useColors(): Colors {
  return useColorScheme() === "light" ? LIGHT_COLORS : DARK_COLORS;
}

/** Builds a style sheet per theme once, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));

  return function useStyles() {
    return useColors() === LIGHT_COLORS ? lightStyles : darkStyles;
  };
}
