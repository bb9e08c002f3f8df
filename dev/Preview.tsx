import { App } from "@/app/App";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { FakePhone } from "@test/fakes/fake-phone";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ControlPanel } from "./ControlPanel";
import { HeadsUpNotification } from "./system-ui/HeadsUpNotification";
import { SystemDialog } from "./system-ui/SystemDialog";

const MIN_PANEL_WINDOW_WIDTH = 760;

export function Preview({ phone }: { phone: FakePhone }) {
  const styles = useStyles();
  const showsPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const [{ engine, platform }, setAppProcess] = useState(phone.openApp);
  const [bootCount, setBootCount] = useState(0);

  function rebootPhone() {
    phone.reboot();
    setAppProcess(phone.openApp());
    setBootCount(bootCount + 1);
  }

  return (
    <View style={[styles.page, showsPanel && styles.widePage]}>
      <View style={showsPanel ? styles.framedScreen : styles.screen}>
        <App key={bootCount} engine={engine} platform={platform} />
        <HeadsUpNotification phone={phone} />
        <SystemDialog />
      </View>
      {showsPanel && (
        <ControlPanel phone={phone} engine={engine} onReboot={rebootPhone} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, flexDirection: "row", backgroundColor: colors.card },
  widePage: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  screen: { flex: 1, overflow: "hidden" },
  framedScreen: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    overflow: "hidden",
    borderRadius: 28,
    boxShadow: `0 0 0 6px ${colors.cardEdge}`,
  },
}));
