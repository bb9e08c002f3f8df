import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type ScreenHeaderProps = {
  title?: string;
  backIcon?: string;
  action?: ReactNode;
};

export function ScreenHeader({
  title,
  backIcon = "arrow-left",
  action,
}: ScreenHeaderProps) {
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        label="Back"
        color="text"
        size={18}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText
          variant="header"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
