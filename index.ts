import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { AlertApp } from "@/app/AlertApp";
import { App } from "@/app/App";
import { createEngine } from "@/engine/engine";
import { createAndroidPlatform } from "@/platform/android/create-android-platform";
import { registerHeadlessTasks } from "@/platform/android/foreground-service";
import { ALERT_COMPONENT_NAME } from "./modules/device-actions/src/registry-keys";

// Both activities and the foreground service share one JavaScript runtime.
const platform = createAndroidPlatform();
const engine = createEngine(platform);

const MainRoot = () => createElement(App, { engine, platform });
const AlertRoot = () => createElement(AlertApp, { engine, platform });

registerRootComponent(MainRoot);
AppRegistry.registerComponent(ALERT_COMPONENT_NAME, () => AlertRoot);
registerHeadlessTasks(engine);
