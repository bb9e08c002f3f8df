import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { ListItem } from "./ListItem";
import { Touchable, WIDE_PRESSED_SCALE } from "./Touchable";

type LinkCardProps = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress(): void;
};

/** A one-row card that opens another screen or a picker. */
export function LinkCard({ onPress, ...itemProps }: LinkCardProps) {
  return (
    <Touchable pressedScale={WIDE_PRESSED_SCALE} onPress={onPress}>
      <Card>
        <ListItem
          {...itemProps}
          trailing={<Icon name="chevron-right" size={14} />}
          style={styles.item}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingRight: SPACING.lg },
});
