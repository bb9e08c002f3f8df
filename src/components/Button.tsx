import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColorName, RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { fill: "accentFill", foreground: "onAccentFill" },
  secondary: { fill: "pageCell", foreground: "text" },
  destructive: { fill: "dangerFill", foreground: "onDangerFill" },
} satisfies Record<string, { fill: ColorName; foreground: ColorName }>;

type ButtonProps = Pick<
  TouchableProps,
  "style" | "aria-label" | "ignoresSecondTap"
> & {
  label: string;
  icon?: string;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
};

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { fill, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      hitSlop={isCompact ? SPACING.xs : undefined}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: colors[fill] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon !== undefined && !isBusy && (
        <Icon name={icon} size={14} color={foreground} />
      )}
      <AppText
        variant={isCompact ? "smallLabel" : "button"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compactButton: { minHeight: 40 },
  label: { flexShrink: 1, fontWeight: "700" },
});
