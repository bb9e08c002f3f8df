import { useCallback } from "react";
import { Button } from "@/components/Button";
import {
  getRequestLabel,
  PERMISSION_TEXTS,
} from "@/components/permissions/permission-text";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchableList } from "@/components/SearchableList";
import { StateMessage } from "@/components/StateMessage";
import { type ContactEntry, ContactRow } from "@/components/tasks/ContactRow";
import { usePermissionStatuses } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { usePlatform } from "@/context/services";
import {
  useEditedTask,
  useTaskEditorActions,
} from "@/context/task-editor-store";
import type { ScreenProps } from "@/hooks/use-app-navigation";
import { useRequestPermission } from "@/hooks/use-request-permission";
import {
  MAX_RECIPIENT_COUNT,
  type Recipient,
  RECIPIENT_LIMIT_MESSAGE,
} from "@/tasks/group-sms";
import {
  formatInvalidNumberMessage,
  isValidPhoneNumber,
  normalizePhoneNumber,
} from "@/tasks/phone-number";

const getKey = (entry: ContactEntry) => entry.key;
const getSearchText = (entry: ContactEntry) =>
  `${entry.name} ${normalizePhoneNumber(entry.number)}`;

export function ContactPickerScreen({
  navigation,
}: ScreenProps<"ContactPicker">) {
  const task = useEditedTask();
  const { updateParams } = useTaskEditorActions();
  const status = usePermissionStatuses().contacts;
  const requestPermission = useRequestPermission();
  if (task.type !== "groupSms") return null;

  if (status !== "granted") {
    return (
      <Screen header={<ScreenHeader title="Contacts" />}>
        <StateMessage
          icon="address-book"
          title="Allow contacts?"
          message={PERMISSION_TEXTS.contacts.request}
          action={{
            label: getRequestLabel(status),
            onPress: () => requestPermission("contacts"),
          }}
        />
      </Screen>
    );
  }

  const { recipients } = task.params;
  return (
    <Screen
      header={
        <ScreenHeader
          title={
            recipients.length > 0 ? `${recipients.length} selected` : "Contacts"
          }
        />
      }
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <ContactList
        recipients={recipients}
        onChange={(value) => updateParams(task, { recipients: value })}
      />
    </Screen>
  );
}

function ContactList({
  recipients,
  onChange,
}: {
  recipients: Recipient[];
  onChange(recipients: Recipient[]): void;
}) {
  const { contacts } = usePlatform();
  const { showToast } = useOverlayActions();
  const selectedNumbers = new Set(recipients.map(({ number }) => number));

  const loadEntries = useCallback(
    async () =>
      (await contacts.listContacts()).flatMap(({ id, name, numbers }) =>
        numbers.map((contactNumber, index) => ({
          key: `${id}-${index}`,
          name,
          ...contactNumber,
        }))
      ),
    [contacts]
  );

  function toggleEntry(entry: ContactEntry) {
    const number = normalizePhoneNumber(entry.number);
    if (selectedNumbers.has(number))
      onChange(recipients.filter((recipient) => recipient.number !== number));
    else if (!isValidPhoneNumber(number))
      showToast({ message: formatInvalidNumberMessage(entry.number) });
    else if (recipients.length >= MAX_RECIPIENT_COUNT)
      showToast({ message: RECIPIENT_LIMIT_MESSAGE });
    else onChange([...recipients, { name: entry.name, number }]);
  }

  return (
    <SearchableList
      subject="contacts"
      loadItems={loadEntries}
      getSearchText={getSearchText}
      getKey={getKey}
      emptyState={{
        icon: "address-book",
        title: "No contacts",
        message:
          "None of your contacts has a phone number. Go back to type one.",
      }}
      renderItem={(entry) => (
        <ContactRow
          entry={entry}
          isSelected={selectedNumbers.has(normalizePhoneNumber(entry.number))}
          onPress={() => toggleEntry(entry)}
        />
      )}
    />
  );
}
