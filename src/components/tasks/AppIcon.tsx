import { useCallback } from "react";
import { Image, StyleSheet } from "react-native";
import { usePlatform } from "@/context/services";
import { useAsyncValue } from "@/hooks/use-async-value";
import { ICON_TILE_SIZE, IconTile } from "../IconTile";

/** Loads its own icon, so a list of hundreds of apps loads only those on screen. */
export function AppIcon({ packageName }: { packageName: string }) {
  const { apps } = usePlatform();
  const { value: uri } = useAsyncValue(
    useCallback(() => apps.getIconUri(packageName), [apps, packageName])
  );
  return uri ?
      <Image source={{ uri }} style={styles.icon} />
    : <IconTile icon="shapes" />;
}

const styles = StyleSheet.create({
  icon: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE },
});
