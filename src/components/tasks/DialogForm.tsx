import { View } from "react-native";
import { RADIUS } from "@/constants/theme";
import { useDraftDisplayName } from "@/context/timer-editor-store";
import { useDraftTime } from "@/hooks/use-draft-time";
import { createStylesHook } from "@/hooks/use-theme";
import { MAX_DIALOG_BODY_LENGTH } from "@/tasks/dialog";
import { DialogContent } from "../alerts/DialogContent";
import { AppText } from "../AppText";
import { MessageFields } from "./MessageFields";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";

export function DialogForm(props: TaskFormProps<"dialog">) {
  const styles = useStyles();
  const timerName = useDraftDisplayName();
  const localMs = useDraftTime();
  const { title, body } = props.params;

  return (
    <>
      <PreviewCard type="dialog">
        <DialogContent
          isPreview
          localMs={localMs}
          timerName={timerName}
          title={title || (body ? "" : "Your title")}
          body={body}
        />
        <View style={styles.button}>
          <AppText variant="smallLabel" color="onAccentFill" isCentered>
            OK
          </AppText>
        </View>
      </PreviewCard>
      <MessageFields
        {...props}
        maxBodyLength={MAX_DIALOG_BODY_LENGTH}
        hint="For a sound too, add a Ringtone or Vibrate task."
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: "58%",
    alignSelf: "center",
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));
