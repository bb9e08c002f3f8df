import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { RouteParams } from "@/hooks/use-app-navigation";
import { useColors } from "@/hooks/use-theme";
import { AppPickerScreen } from "./AppPickerScreen";
import { ContactPickerScreen } from "./ContactPickerScreen";
import { CountdownScreen } from "./CountdownScreen";
import { PermissionsScreen } from "./PermissionsScreen";
import { RunLogScreen } from "./RunLogScreen";
import { TaskEditorScreen } from "./TaskEditorScreen";
import { TaskPickerScreen } from "./TaskPickerScreen";
import { TimerEditorScreen } from "./TimerEditorScreen";
import { TimerListScreen } from "./TimerListScreen";

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  const { background } = useColors();

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TimerList" component={TimerListScreen} />
        <Stack.Screen name="TimerEditor" component={TimerEditorScreen} />
        <Stack.Screen name="TaskPicker" component={TaskPickerScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
        <Stack.Screen name="AppPicker" component={AppPickerScreen} />
        <Stack.Screen
          name="Countdown"
          component={CountdownScreen}
          options={{ animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="RunLog" component={RunLogScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
