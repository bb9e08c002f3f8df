import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { usePlatform } from "@/context/services";
import { useDraftTime } from "@/hooks/use-draft-time";
import { createStylesHook } from "@/hooks/use-theme";
import type { WallpaperTarget } from "@/tasks/wallpaper";
import { Button } from "../Button";
import { type Choice, ChoiceChips } from "../ChoiceChips";
import { Field } from "../fields/Field";
import { TimeFigure } from "../Figure";
import { Icon } from "../Icon";
import { PhoneFrame } from "./PhoneFrame";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";

const PHONE_WIDTH = 122;
const HOME_ICON_COUNT = 8;

const TARGET_CHOICES: Choice<WallpaperTarget>[] = [
  { value: "home", label: "Home" },
  { value: "lock", label: "Lock" },
  { value: "both", label: "Both" },
];

export function WallpaperForm({
  params: { imageUri, target },
  errors,
  onChange,
}: TaskFormProps<"wallpaper">) {
  const styles = useStyles();
  const { pickers } = usePlatform();
  const [feedback, setFeedback] = useState<{
    isPicking?: boolean;
    hint?: string;
    error?: string;
  }>({});

  async function pickImage() {
    setFeedback({ isPicking: true });
    try {
      const pickedUri = await pickers.pickImage();
      setFeedback(
        pickedUri || imageUri ? {} : { hint: "No image was chosen." }
      );
      if (pickedUri) onChange({ imageUri: pickedUri });
    } catch {
      setFeedback({
        error: "That image couldn’t be opened. Please try another.",
      });
    }
  }

  return (
    <>
      <PreviewCard type="wallpaper">
        <View style={styles.phones}>
          {target !== "home" && (
            <PhonePreview screen="lock" imageUri={imageUri} />
          )}
          {target !== "lock" && (
            <PhonePreview screen="home" imageUri={imageUri} />
          )}
        </View>
      </PreviewCard>
      <Field hint={feedback.hint} error={feedback.error ?? errors.imageUri}>
        <Button
          label={imageUri ? "Change image" : "Choose an image"}
          icon="image"
          variant="secondary"
          isBusy={feedback.isPicking}
          onPress={pickImage}
        />
      </Field>
      <Field label="Screen">
        <ChoiceChips
          label="Screen"
          choices={TARGET_CHOICES}
          value={target}
          onChange={(value) => onChange({ target: value })}
        />
      </Field>
    </>
  );
}

function PhonePreview({
  screen,
  imageUri,
}: {
  screen: "home" | "lock";
  imageUri: string;
}) {
  const styles = useStyles();
  const localMs = useDraftTime();

  if (!imageUri) {
    return (
      <PhoneFrame width={PHONE_WIDTH}>
        <Icon name="image" size={28} color="tertiary" />
      </PhoneFrame>
    );
  }

  return (
    <PhoneFrame width={PHONE_WIDTH}>
      <Image
        source={{ uri: imageUri }}
        alt={`Your image on the ${screen} screen`}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      {screen === "lock" ?
        <View style={styles.lockScreen}>
          <Icon name="lock" size={10} color="onImage" />
          <TimeFigure localMs={localMs} size="small" color="onImage" />
        </View>
      : <View style={styles.homeScreen}>
          {Array.from({ length: HOME_ICON_COUNT }, (_, index) => (
            <View key={index} style={styles.homeIcon} />
          ))}
        </View>
      }
    </PhoneFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  phones: { flexDirection: "row", justifyContent: "center", gap: SPACING.md },
  lockScreen: {
    alignSelf: "stretch",
    flex: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    backgroundColor: colors.shadow,
  },
  homeScreen: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.sm,
    marginTop: "auto",
    marginBottom: SPACING.lg,
  },
  homeIcon: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onImage,
    opacity: 0.7,
  },
}));
