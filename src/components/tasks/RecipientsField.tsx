import { useState } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { createStylesHook } from "@/hooks/use-theme";
import {
  MAX_RECIPIENT_COUNT,
  mergeRecipients,
  parseTypedRecipients,
  type Recipient,
} from "@/tasks/group-sms";
import {
  formatInvalidNumberMessage,
  isValidPhoneNumber,
} from "@/tasks/phone-number";
import { AppText } from "../AppText";
import { Field } from "../fields/Field";
import { InputCell } from "../fields/InputCell";
import { Counter } from "../fields/TextField";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { IconTile } from "../IconTile";
import { LinkCard } from "../LinkCard";
import { Touchable } from "../Touchable";

type RecipientsFieldProps = {
  recipients: Recipient[];
  error?: string;
  onChange(recipients: Recipient[]): void;
};

/**
 * The numbers in the text field are reported as the last of `recipients`, so
 * that Done and Test include a number that the user typed but did not add.
 */
export function RecipientsField({
  recipients,
  error,
  onChange,
}: RecipientsFieldProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [text, setText] = useState("");
  const [typingError, setTypingError] = useState<string>();
  const typedRecipients = parseTypedRecipients(text);
  const addedRecipients = recipients.slice(
    0,
    recipients.length - typedRecipients.length
  );

  function changeText(newText: string) {
    setText(newText);
    setTypingError(undefined);
    onChange([...addedRecipients, ...parseTypedRecipients(newText)]);
  }

  /** Returns false, and keeps the text, when a typed number is invalid. */
  function addTypedNumbers(): boolean {
    const invalidRecipient = typedRecipients.find(
      ({ number }) => !isValidPhoneNumber(number)
    );
    if (invalidRecipient) {
      setTypingError(formatInvalidNumberMessage(invalidRecipient.number));
      return false;
    }
    setText("");
    onChange(mergeRecipients(recipients));
    return true;
  }

  return (
    <View style={styles.group}>
      <Field
        label="Recipients"
        accessory={
          <Counter
            count={addedRecipients.length}
            maxCount={MAX_RECIPIENT_COUNT}
          />
        }
        error={typingError ?? error}
      >
        {addedRecipients.length > 0 && (
          <View style={styles.pills}>
            {addedRecipients.map((recipient) => (
              <RecipientPill
                key={recipient.number}
                recipient={recipient}
                onRemove={() =>
                  onChange(recipients.filter((item) => item !== recipient))
                }
              />
            ))}
          </View>
        )}
        <InputCell
          aria-label="Phone number"
          placeholder="Type a phone number"
          inputMode="tel"
          submitBehavior="submit"
          value={text}
          hasError={(typingError ?? error) !== undefined}
          trailing={
            <IconButton
              icon="circle-plus"
              label="Add number"
              color={text ? "accent" : "tertiary"}
              onPress={addTypedNumbers}
            />
          }
          onChangeText={changeText}
          onSubmitEditing={addTypedNumbers}
        />
      </Field>
      <LinkCard
        leading={<IconTile icon="address-book" tone="accent" />}
        title="Choose from contacts"
        onPress={() =>
          addTypedNumbers() && navigation.navigate("ContactPicker")
        }
      />
    </View>
  );
}

function RecipientPill({
  recipient: { name, number },
  onRemove,
}: {
  recipient: Recipient;
  onRemove(): void;
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`Remove ${name || number}`}
      style={styles.pill}
      onPress={onRemove}
    >
      <View style={styles.pillText}>
        <AppText variant="smallLabel" numberOfLines={1}>
          {name || number}
        </AppText>
        {name !== "" && (
          <AppText variant="caption" color="secondary">
            {number}
          </AppText>
        )}
      </View>
      <Icon name="xmark" size={14} color="accent" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginBottom: 2 },
  pill: {
    minHeight: 48,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accentSurface,
  },
  pillText: { flexShrink: 1 },
}));
