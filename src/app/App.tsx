import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SheetHost } from "@/components/SheetHost";
import { useHasAlert } from "@/context/engine-state";
import { OverlayProvider, useSheet } from "@/context/overlay-store";
import type { Services } from "@/context/services";
import { TaskEditorProvider } from "@/context/task-editor-store";
import { TimerEditorProvider } from "@/context/timer-editor-store";
import { CurrentAlert } from "./CurrentAlert";
import { RootNavigator } from "./RootNavigator";
import { RootProviders } from "./RootProviders";

/** The root of the main activity. */
export function App(services: Services) {
  return (
    <RootProviders services={services}>
      <OverlayProvider>
        <Layers>
          <TimerEditorProvider>
            <TaskEditorProvider>
              <RootNavigator />
            </TaskEditorProvider>
          </TimerEditorProvider>
        </Layers>
      </OverlayProvider>
    </RootProviders>
  );
}

/** Stacks screens, sheet and alert. A covered layer stays mounted, but is hidden from TalkBack. */
function Layers({ children }: PropsWithChildren) {
  const hasAlert = useHasAlert();
  const hasSheet = useSheet() !== null;

  return (
    <GestureHandlerRootView>
      <View
        aria-hidden={hasAlert}
        collapsable={false}
        style={[styles.layer, hasAlert && styles.coveredLayer]}
      >
        <View aria-hidden={hasSheet} collapsable={false} style={styles.layer}>
          {children}
        </View>
        <SheetHost />
      </View>
      <CurrentAlert />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  coveredLayer: { pointerEvents: "none" },
});
