import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";

/** A phone-shaped preview that centres its children. */
export function PhoneFrame({
  width,
  children,
}: PropsWithChildren<{ width: number }>) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width, height: width * 2.1 }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 4,
    borderRadius: RADIUS.sheet,
    borderColor: colors.phoneBezel,
    backgroundColor: colors.phoneScreen,
  },
}));
