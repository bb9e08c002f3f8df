import type { ComponentType } from "react";
import type { Task, TaskParams, TaskType } from "@/tasks/task";
import type { FieldErrors } from "@/utils/validation";
import { AppControlForm } from "./AppControlForm";
import { BrightnessForm } from "./BrightnessForm";
import { DialogForm } from "./DialogForm";
import { GroupSmsForm } from "./GroupSmsForm";
import { NotificationForm } from "./NotificationForm";
import { RecordPlayForm } from "./RecordPlayForm";
import { RingtoneForm } from "./RingtoneForm";
import { SoundProfileForm } from "./SoundProfileForm";
import type { TaskFormProps } from "./task-form-props";
import { VibrateForm } from "./VibrateForm";
import { WallpaperForm } from "./WallpaperForm";
import { WifiForm } from "./WifiForm";

const FORMS: { [Type in TaskType]: ComponentType<TaskFormProps<Type>> } = {
  appControl: AppControlForm,
  brightness: BrightnessForm,
  dialog: DialogForm,
  groupSms: GroupSmsForm,
  notification: NotificationForm,
  recordPlay: RecordPlayForm,
  ringtone: RingtoneForm,
  soundProfile: SoundProfileForm,
  vibrate: VibrateForm,
  wallpaper: WallpaperForm,
  wifi: WifiForm,
};

type Props<Type extends TaskType> = {
  task: Task<Type>;
  errors: FieldErrors;
  onChange(changes: Partial<TaskParams<Type>>): void;
};

export function TaskForm<Type extends TaskType>({
  task,
  errors,
  onChange,
}: Props<Type>) {
  const Form: ComponentType<TaskFormProps<Type>> = FORMS[task.type];
  return <Form params={task.params} errors={errors} onChange={onChange} />;
}
