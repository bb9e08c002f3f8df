import type { PermissionName } from "@/constants/permissions";
import { usePermissionStatuses } from "@/context/engine-state";
import { isPermissionMissing } from "@/engine/permission-statuses";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { Notice } from "../Notice";
import { getRequestLabel, PERMISSION_TEXTS } from "./permission-text";

/** Asks for the first of `names` that is missing, and then for the next. */
export function PermissionNotice({ names }: { names: PermissionName[] }) {
  const statuses = usePermissionStatuses();
  const requestPermission = useRequestPermission();
  const name = names.find((candidate) =>
    isPermissionMissing(statuses[candidate])
  );
  if (!name) return null;

  const label = getRequestLabel(statuses[name]);
  return (
    <Notice
      tone="info"
      message={PERMISSION_TEXTS[name].request}
      action={{ label, onPress: () => requestPermission(name) }}
    />
  );
}
