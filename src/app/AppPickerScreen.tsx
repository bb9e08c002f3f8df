import { useCallback } from "react";
import { ListItem } from "@/components/ListItem";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchableList } from "@/components/SearchableList";
import { SelectionMark } from "@/components/SelectionMark";
import { AppIcon } from "@/components/tasks/AppIcon";
import { Touchable, WIDE_PRESSED_SCALE } from "@/components/Touchable";
import { usePlatform } from "@/context/services";
import {
  useEditedTask,
  useTaskEditorActions,
} from "@/context/task-editor-store";
import type { ScreenProps } from "@/hooks/use-app-navigation";
import type { LaunchableApp } from "@/platform/apps";

const getLabel = (app: LaunchableApp) => app.label;
const getKey = (app: LaunchableApp) => app.packageName;

export function AppPickerScreen({ navigation }: ScreenProps<"AppPicker">) {
  const { apps } = usePlatform();
  const task = useEditedTask();
  const { updateParams } = useTaskEditorActions();

  const loadApps = useCallback(async () => {
    const collator = new Intl.Collator();
    return (await apps.listLaunchableApps()).sort((a, b) =>
      collator.compare(a.label, b.label)
    );
  }, [apps]);

  if (task.type !== "appControl") return null;

  const selectApp = (app: LaunchableApp) => {
    updateParams(task, app);
    navigation.goBack();
  };

  return (
    <Screen header={<ScreenHeader title="Choose an app" />}>
      <SearchableList
        subject="apps"
        loadItems={loadApps}
        getSearchText={getLabel}
        getKey={getKey}
        emptyState={{
          icon: "shapes",
          title: "No apps found",
          message: "Install an app, and it will be listed here.",
        }}
        renderItem={(app) => {
          const isSelected = app.packageName === task.params.packageName;
          return (
            <Touchable
              role="radio"
              aria-checked={isSelected}
              pressedScale={WIDE_PRESSED_SCALE}
              onPress={() => selectApp(app)}
            >
              <ListItem
                leading={<AppIcon packageName={app.packageName} />}
                title={app.label}
                trailing={
                  isSelected && <SelectionMark shape="radio" isSelected />
                }
              />
            </Touchable>
          );
        }}
      />
    </Screen>
  );
}
