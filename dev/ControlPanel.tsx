import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Toggle } from "@/components/Toggle";
import {
  PERMISSION_LABELS,
  PERMISSION_NAMES,
  type PermissionName,
} from "@/constants/permissions";
import { SPACING } from "@/constants/theme";
import type { Engine } from "@/engine/engine";
import type { FakePhone } from "@test/fakes/fake-phone";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { writePermissionStatuses } from "./phone/stored-permissions";

const MAX_EVENT_COUNT = 6;

type ControlPanelProps = { phone: FakePhone; engine: Engine; onReboot(): void };

export function ControlPanel({ phone, engine, onReboot }: ControlPanelProps) {
  const statuses = useStore(engine.state.permissionStatuses);
  const events = usePhoneEvents(phone);

  function jumpToNextFireTime() {
    const alarmTimes = [...phone.alarms.timesByTimerId.values()];
    if (alarmTimes.length > 0) phone.setTime(Math.min(...alarmTimes));
  }

  function setPermission(name: PermissionName, isGranted: boolean) {
    phone.setPermission(name, isGranted ? "granted" : "denied");
    writePermissionStatuses(phone.permissions.statuses);
    engine.refreshState();
  }

  function resetPhone() {
    localStorage.clear();
    location.reload();
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Section title="Stand-in phone">
        <Button
          label="Jump to the next fire time"
          isCompact
          onPress={jumpToNextFireTime}
        />
        <Button
          label="Load sample data"
          variant="secondary"
          isCompact
          onPress={() => location.assign("?sampleData")}
        />
        <Button
          label="Reboot"
          variant="secondary"
          isCompact
          onPress={onReboot}
        />
        <Button
          label="Erase data and reset the clock"
          variant="secondary"
          isCompact
          onPress={resetPhone}
        />
      </Section>
      <Section title="What it just did">
        <AppText variant="caption" color="secondary" testID="phone-events">
          {events.join("\n") || "Nothing yet."}
        </AppText>
      </Section>
      <Section title="Granted to the app">
        <View>
          {PERMISSION_NAMES.map((name) => (
            <Toggle
              key={name}
              label={PERMISSION_LABELS[name]}
              showsLabel
              isOn={statuses[name] === "granted"}
              style={styles.toggle}
              onChange={(isOn) => setPermission(name, isOn)}
            />
          ))}
        </View>
      </Section>
    </ScrollView>
  );
}

function usePhoneEvents(phone: FakePhone): string[] {
  const [events, setEvents] = useState<string[]>([]);

  useEffect(
    () =>
      phone.onEvent((description) => {
        const time = new Date(phone.clock.getNowMs())
          .toTimeString()
          .slice(0, 8);
        setEvents((previous) =>
          [`${time}  ${description}`, ...previous].slice(0, MAX_EVENT_COUNT)
        );
      }),
    [phone]
  );
  return events;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 300, height: "100%", maxHeight: 844 },
  content: { gap: SPACING.xl },
  toggle: { minHeight: 38 },
});
