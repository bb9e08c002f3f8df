import { StyleSheet, View } from "react-native";
import { AlertFrame } from "@/components/alerts/AlertFrame";
import { RecordingMeter } from "@/components/alerts/RecordingMeter";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { SPACING } from "@/constants/theme";
import type { ActiveRecording } from "@/engine/recorder";
import { formatDuration } from "@/schedule/format-duration";

export function RecordingScreen({ recording }: { recording: ActiveRecording }) {
  return (
    <AlertFrame
      onBack={recording.stop}
      glowColor="errorSurface"
      footer={
        <Button
          label="Stop"
          icon="stop"
          variant="destructive"
          style={styles.button}
          onPress={recording.stop}
        />
      }
    >
      <View style={styles.content}>
        <Icon name="microphone" size={56} color="error" />
        <View style={styles.heading}>
          <AppText variant="screenTitle" role="heading" isCentered>
            Recording
          </AppText>
          <AppText variant="label" color="error" isCentered>
            {recording.timerName}
          </AppText>
        </View>
        <RecordingMeter recording={recording} />
        <AppText color="secondary" isCentered>
          Stops after {formatDuration(recording.maxSeconds)}, or when you leave
          this screen.
        </AppText>
      </View>
    </AlertFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACING.xl },
  heading: { alignSelf: "stretch" },
  button: { minHeight: 64 },
});
