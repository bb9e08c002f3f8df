import { ANDROID_14_API_LEVEL } from "@/constants/api-levels";
import { usePlatform } from "@/context/services";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { APP_ACTION_LABELS, type AppControlParams } from "@/tasks/app-control";
import { Field } from "../fields/Field";
import { LinkCard } from "../LinkCard";
import { Notice } from "../Notice";
import { type Option, OptionList } from "../OptionList";
import { AppIcon } from "./AppIcon";
import type { TaskFormProps } from "./task-form-props";
import { TaskIcon } from "./TaskSummary";

const OPTIONS: Option<AppControlParams["action"]>[] = [
  {
    value: "open",
    icon: "arrow-up-right-from-square",
    label: APP_ACTION_LABELS.open,
    description: "If locked, it’s there when you unlock",
  },
  {
    value: "close",
    icon: "xmark",
    label: APP_ACTION_LABELS.close,
    description: "Ends it only in the background",
  },
];

export function AppControlForm({
  params,
  errors,
  onChange,
}: TaskFormProps<"appControl">) {
  const navigation = useAppNavigation();
  const canCloseApps = usePlatform().device.apiLevel < ANDROID_14_API_LEVEL;
  const { packageName, label } = params;

  return (
    <>
      <Field label="Which app" error={errors.packageName}>
        <LinkCard
          leading={
            packageName ?
              <AppIcon packageName={packageName} />
            : <TaskIcon type="appControl" />
          }
          title={label || "Choose an app"}
          subtitle={packageName ? "Tap to change" : "From those on this phone"}
          onPress={() => navigation.navigate("AppPicker")}
        />
      </Field>
      <Field label="What to do">
        <OptionList
          options={OPTIONS}
          value={params.action}
          onChange={(action) => onChange({ action })}
        />
      </Field>
      {params.action === "close" && !canCloseApps && (
        <Notice
          tone="accent"
          message="Android 14 and later don’t let one app close another, so this phone will skip the task."
        />
      )}
    </>
  );
}
