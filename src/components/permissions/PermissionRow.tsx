import { StyleSheet } from "react-native";
import {
  PERMISSION_LABELS,
  type PermissionName,
} from "@/constants/permissions";
import { SPACING } from "@/constants/theme";
import {
  usePermissionStatuses,
  useTimerSelection,
} from "@/context/engine-state";
import {
  getTimersNeedingPermission,
  isPermissionMissing,
} from "@/engine/permission-statuses";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { formatList } from "@/utils/text";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { IconTile } from "../IconTile";
import { ListItem } from "../ListItem";
import { StatusLine } from "../StatusLine";
import { getRequestLabel, PERMISSION_TEXTS } from "./permission-text";

const MAX_TIMER_NAME_COUNT = 3;

type PermissionRowProps = {
  name: PermissionName;
  isMissingAndRequired: boolean;
  /** Replaces the list of timers, for a permission that concerns them all. */
  usage?: string;
};

export function PermissionRow({
  name,
  isMissingAndRequired,
  usage,
}: PermissionRowProps) {
  const status = usePermissionStatuses()[name];
  const requestPermission = useRequestPermission();
  const timerNames = useTimerSelection((timers) =>
    getTimersNeedingPermission(timers, name).map((timer) => timer.name)
  );
  const { icon, purpose } = PERMISSION_TEXTS[name];
  const buttonLabel = getRequestLabel(status);
  const isCompact = useIsCompactLayout();

  const control =
    isPermissionMissing(status) ?
      <Button
        label={buttonLabel}
        aria-label={`${buttonLabel}: ${PERMISSION_LABELS[name]}`}
        variant={isMissingAndRequired ? "primary" : "secondary"}
        isCompact
        onPress={() => requestPermission(name)}
      />
    : status === "granted" && (
        <StatusLine icon="check" color="success" text="Granted" />
      );

  return (
    <ListItem
      leading={
        <IconTile
          icon={icon}
          tone={isMissingAndRequired ? "accent" : "neutral"}
        />
      }
      title={PERMISSION_LABELS[name]}
      style={styles.row}
      trailing={!isCompact && control}
    >
      <AppText variant="caption" color="secondary">
        {purpose}
      </AppText>
      <AppText
        variant="caption"
        color={isMissingAndRequired ? "accent" : "tertiary"}
      >
        {usage ?? formatUsage(timerNames)}
      </AppText>
      {isCompact && control}
    </ListItem>
  );
}

function formatUsage(timerNames: string[]): string {
  return timerNames.length === 0 ?
      "Not needed yet"
    : `Needed by ${formatList(timerNames, MAX_TIMER_NAME_COUNT)}`;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: SPACING.md },
});
