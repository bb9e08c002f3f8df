import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/theme";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { ListItem } from "./ListItem";
import { SelectionMark } from "./SelectionMark";
import { Touchable, WIDE_PRESSED_SCALE } from "./Touchable";

export type Option<Value> = {
  value: Value;
  icon: string;
  label: string;
  description: string;
};

type OptionListProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A single choice whose options each say what they do. */
export function OptionList<Value>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <Card role="radiogroup" style={styles.card}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            pressedScale={WIDE_PRESSED_SCALE}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
          >
            <ListItem
              leading={
                <IconTile
                  icon={option.icon}
                  tone={isSelected ? "accent" : "neutral"}
                />
              }
              title={option.label}
              subtitle={option.description}
              trailing={<SelectionMark shape="radio" isSelected={isSelected} />}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xs },
});
