import { Fragment } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Card, CardDivider } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { describeMissingPermissions } from "@/components/permissions/permission-text";
import { PermissionRow } from "@/components/permissions/PermissionRow";
import { Screen, screenStyles } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Section } from "@/components/Section";
import { StatusLine } from "@/components/StatusLine";
import { ANDROID_15_API_LEVEL } from "@/constants/api-levels";
import {
  PERMISSION_LABELS,
  PERMISSION_NAMES,
  type PermissionName,
} from "@/constants/permissions";
import { SPACING } from "@/constants/theme";
import {
  useMissingRequiredPermissions,
  usePermissionStatuses,
} from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { usePlatform } from "@/context/services";
import { isPermissionMissing } from "@/engine/permission-statuses";
import { formatList } from "@/utils/text";

/** The permissions that concern every timer, whatever its tasks. */
const GENERAL_USAGES: Partial<Record<PermissionName, string>> = {
  exactAlarms: "Needed by every timer",
  notifications: "Needed by every timer",
  batteryExemption: "Recommended",
  hibernationExemption: "Recommended",
};

const GROUPS = [
  {
    title: "Firing on time",
    names: PERMISSION_NAMES.filter((name) => name in GENERAL_USAGES),
  },
  {
    title: "For your tasks",
    names: PERMISSION_NAMES.filter((name) => !(name in GENERAL_USAGES)),
  },
];

const RESTRICTED_PERMISSIONS: PermissionName[] = ["sms", "overlay"];

export function PermissionsScreen() {
  const missingNames = useMissingRequiredPermissions();

  return (
    <Screen header={<ScreenHeader title="Permissions" />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Summary missingNames={missingNames} />
        {GROUPS.map(({ title, names }) => (
          <Section key={title} title={title}>
            <Card style={styles.card}>
              {names.map((name, index) => (
                <Fragment key={name}>
                  {index > 0 && <CardDivider />}
                  <PermissionRow
                    name={name}
                    isMissingAndRequired={missingNames.includes(name)}
                    usage={GENERAL_USAGES[name]}
                  />
                </Fragment>
              ))}
            </Card>
          </Section>
        ))}
        <RestrictedSettingsNotice />
        <StatusLine
          icon="lock"
          color="secondary"
          text="Nothing leaves your phone but the texts you schedule."
        />
      </ScrollView>
    </Screen>
  );
}

function Summary({ missingNames }: { missingNames: PermissionName[] }) {
  if (missingNames.length === 0) {
    return (
      <Notice
        tone="success"
        title="All set"
        message="Your timers have what they need."
      />
    );
  }
  const message = `Some tasks can’t run without ${missingNames.length === 1 ? "it" : "them"}.`;
  return (
    <Notice
      tone="accent"
      {...describeMissingPermissions(missingNames, message)}
    />
  );
}

function RestrictedSettingsNotice() {
  const { device, permissions } = usePlatform();
  const { showError } = useOverlayActions();
  const statuses = usePermissionStatuses();
  const names = RESTRICTED_PERMISSIONS.filter((name) =>
    isPermissionMissing(statuses[name])
  );
  if (device.apiLevel < ANDROID_15_API_LEVEL || names.length === 0) return null;

  const labels = formatList(
    names.map((name) => `“${PERMISSION_LABELS[name]}”`)
  );
  return (
    <Notice
      tone="info"
      title="Android won’t let you?"
      message={`It restricts ${labels} for apps from outside a store. In App info, open the ⋮ menu and choose “Allow restricted settings”.`}
      action={{
        label: "App info",
        onPress: () => permissions.openAppSettings().catch(showError),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
});
