import { StyleSheet } from "react-native";
import * as v from "valibot";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { TYPOGRAPHY } from "@/constants/theme";
import {
  useDraftName,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import { timerNameSchema } from "@/db/timer";
import { Field } from "../fields/Field";
import { InputCell } from "../fields/InputCell";

export function NameField({ showsError }: { showsError: boolean }) {
  const name = useDraftName();
  const { setName } = useTimerEditorActions();
  const error =
    showsError || name.length > MAX_NAME_LENGTH ?
      v.safeParse(timerNameSchema, name).issues?.[0].message
    : undefined;

  return (
    <Field error={error}>
      <InputCell
        aria-label="Name"
        placeholder="Timer name"
        value={name}
        hasError={error !== undefined}
        style={styles.input}
        onChangeText={setName}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPOGRAPHY.largeBody.fontSize },
});
