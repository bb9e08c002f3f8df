import { StyleSheet, View } from "react-native";
import { PERMISSION_LABELS } from "@/constants/permissions";
import { SPACING } from "@/constants/theme";
import { useMissingRequiredPermissions } from "@/context/engine-state";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { formatList } from "@/utils/text";
import { DamageNotice } from "../DamageNotice";
import { Icon } from "../Icon";
import { Notice } from "../Notice";
import { describeMissingPermissions } from "../permissions/permission-text";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";

export function TimerListBanners() {
  return (
    <View style={styles.banners}>
      <PermissionBanner />
      <DamageNotice storageKey="timers" />
      <DamageNotice storageKey="pendingDialogs" />
      <DamageNotice storageKey="clips" />
      <DamageNotice storageKey="runLog" />
    </View>
  );
}

function PermissionBanner() {
  const navigation = useAppNavigation();
  const missingNames = useMissingRequiredPermissions();
  if (missingNames.length === 0) return null;
  const labels = missingNames.map((name) => PERMISSION_LABELS[name]);

  return (
    <Touchable
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => navigation.navigate("Permissions")}
    >
      <Notice
        tone="accent"
        {...describeMissingPermissions(missingNames, formatList(labels, 2))}
        trailing={<Icon name="chevron-right" size={14} color="accent" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});
