import { View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { ContactNumber } from "@/platform/contacts";
import { AppText } from "../AppText";
import { ICON_TILE_SIZE } from "../IconTile";
import { ListItem } from "../ListItem";
import { SelectionMark } from "../SelectionMark";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";

/** One number of a contact. A contact with several numbers has a row for each. */
export type ContactEntry = ContactNumber & { key: string; name: string };

type ContactRowProps = {
  entry: ContactEntry;
  isSelected: boolean;
  onPress(): void;
};

export function ContactRow({
  entry: { name, number, label },
  isSelected,
  onPress,
}: ContactRowProps) {
  const styles = useStyles();
  const [initial = "#"] = name.toUpperCase();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={onPress}
    >
      <ListItem
        leading={
          <View
            aria-hidden
            style={[styles.avatar, isSelected && styles.selectedAvatar]}
          >
            <AppText
              variant="section"
              color={isSelected ? "accent" : "secondary"}
              allowFontScaling={false}
            >
              {initial}
            </AppText>
          </View>
        }
        title={name || number}
        subtitle={label ? `${label} · ${number}` : number}
        trailing={<SelectionMark shape="checkbox" isSelected={isSelected} />}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pageCell,
  },
  selectedAvatar: { backgroundColor: colors.accentSurface },
}));
