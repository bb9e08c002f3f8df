import { AppText } from "@/components/AppText";
import { TextButton } from "@/components/TextButton";
import { Touchable } from "@/components/Touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/use-theme";
import { useRef } from "react";
import { Image, StyleSheet, useColorScheme, View } from "react-native";
import { useStore } from "zustand";
import { currentPrompt } from "./system-prompt";

/** Stands in for Android's pickers and permission requests. */
export function SystemDialog() {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const prompt = useStore(currentPrompt);
  const inputRef = useRef<HTMLInputElement>(null);
  if (!prompt) return null;
  const { title, input, choices, submitAnswer } = prompt;

  function submitInput() {
    if (inputRef.current?.reportValidity())
      submitAnswer(inputRef.current.value);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" style={styles.dialog}>
        <AppText variant="header">{title}</AppText>
        {input && (
          <input
            ref={inputRef}
            aria-label={title}
            autoFocus
            required
            type={input.type}
            min={input.min}
            defaultValue={input.initialValue}
            style={{
              ...INPUT_STYLE,
              colorScheme,
              color: colors.text,
              background: colors.cell,
            }}
            onKeyDown={(event) => event.key === "Enter" && submitInput()}
          />
        )}
        {choices && (
          <View style={styles.choices}>
            {choices.map(({ label, imageUri }) => (
              <Touchable
                key={label}
                aria-label={label}
                style={imageUri ? styles.imageChoice : styles.textChoice}
                onPress={() => submitAnswer(label)}
              >
                {imageUri ?
                  <Image source={{ uri: imageUri }} style={styles.image} />
                : <AppText>{label}</AppText>}
              </Touchable>
            ))}
          </View>
        )}
        <View style={styles.buttons}>
          <TextButton label="Cancel" onPress={() => submitAnswer(null)} />
          {input && <TextButton label="OK" onPress={submitInput} />}
        </View>
      </View>
    </View>
  );
}

const INPUT_STYLE = {
  font: "30px Roboto, sans-serif",
  padding: SPACING.lg,
  border: 0,
  borderRadius: RADIUS.card,
  outline: 0,
};

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: "#00000099",
  },
  dialog: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: 28,
    backgroundColor: colors.card,
  },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  textChoice: {
    width: "100%",
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.cell,
  },
  imageChoice: { flex: 1 },
  image: { height: 150, borderRadius: RADIUS.cell },
  buttons: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
}));
