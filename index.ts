import { registerRootComponent } from "expo";
import { createElement, lazy } from "react";
import { AppRegistry } from "react-native";
import { createEngine } from "@/engine/engine";
import { createAndroidPlatform } from "@/platform/android/create-android-platform";
import { registerHeadlessTasks } from "@/platform/android/foreground-service";
import { ALERT_COMPONENT_NAME } from "./modules/device-actions/src/registry-keys";

// Both activities and the foreground service share one JavaScript runtime.
const platform = createAndroidPlatform();
const engine = createEngine(platform);

// Importing Reanimated starts a frame loop that only an activity's pause stops,
// so a process without an activity must not load the screens.
const App = lazy(async () => ({ default: (await import("@/app/App")).App }));
const AlertApp = lazy(async () => ({
  default: (await import("@/app/AlertApp")).AlertApp,
}));

const MainRoot = () => createElement(App, { engine, platform });
const AlertRoot = () => createElement(AlertApp, { engine, platform });

registerRootComponent(MainRoot);
AppRegistry.registerComponent(ALERT_COMPONENT_NAME, () => AlertRoot);
registerHeadlessTasks(engine);
