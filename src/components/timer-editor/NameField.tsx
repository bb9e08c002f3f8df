import * as v from "valibot";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import {
  useDraftName,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import { timerNameSchema } from "@/db/timer";
import { TextField } from "../fields/TextField";

export function NameField({ showsError }: { showsError: boolean }) {
  const name = useDraftName();
  const { setName } = useTimerEditorActions();

  return (
    <TextField
      label="Name"
      placeholder="What is this timer for?"
      value={name}
      maxLength={MAX_NAME_LENGTH}
      error={
        showsError ?
          v.safeParse(timerNameSchema, name).issues?.[0].message
        : undefined
      }
      onChangeText={setName}
    />
  );
}
