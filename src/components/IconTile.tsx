import { StyleSheet, View } from "react-native";
import { type Tone, TONES } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Icon } from "./Icon";

export const ICON_TILE_SIZE = 40;

type IconTileProps = { icon: string; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = "neutral",
  size = ICON_TILE_SIZE,
}: IconTileProps) {
  const { foreground, surface } = TONES[tone];
  const backgroundColor = useColors()[surface];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.43)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
