import { MAX_TITLE_LENGTH } from "@/tasks/message";
import { TextField } from "../fields/TextField";
import type { TaskFormProps } from "./task-form-props";

type MessageFieldsProps = TaskFormProps<"dialog" | "notification"> & {
  maxBodyLength: number;
  hint?: string;
};

export function MessageFields({
  params,
  errors,
  maxBodyLength,
  hint,
  onChange,
}: MessageFieldsProps) {
  return (
    <>
      <TextField
        label="Title"
        placeholder="What should it say?"
        autoFocus={params.title === "" && params.body === ""}
        value={params.title}
        maxLength={MAX_TITLE_LENGTH}
        error={errors.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        label="Message"
        placeholder="Add details, if you like"
        multiline
        value={params.body}
        maxLength={maxBodyLength}
        hint={hint}
        error={errors.body}
        onChangeText={(body) => onChange({ body })}
      />
    </>
  );
}
