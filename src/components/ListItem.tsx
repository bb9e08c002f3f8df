import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorName, SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

type ListItemProps = PropsWithChildren<{
  leading?: ReactNode;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}>;

/** The layout of a row. `children` go below the subtitle. */
export function ListItem({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  trailing,
  style,
  children,
}: ListItemProps) {
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ?
          <AppText
            variant="smallBody"
            color="secondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
