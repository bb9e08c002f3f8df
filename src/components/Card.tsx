import { createContext, use } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/use-theme";

const IsOnCardContext = createContext(false);

/** Returns the fill of an input cell or chip, which is darker on the bare light page. */
export function useCellColor(): string {
  const colors = useColors();
  return use(IsOnCardContext) ? colors.cell : colors.pageCell;
}

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <IsOnCardContext value>
      <View style={[styles.card, style]} {...viewProps} />
    </IsOnCardContext>
  );
}

export function CardDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
  },
  divider: { height: 1, backgroundColor: colors.cardEdge },
}));
