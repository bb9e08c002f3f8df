import { useWasDamaged } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import type { StorageKey } from "@/db/database";
import { DAMAGE_MESSAGES, DAMAGE_TITLE } from "@/engine/problem-notifier";
import { Notice } from "./Notice";

export function DamageNotice({ storageKey }: { storageKey: StorageKey }) {
  const engine = useEngine();
  const { showError } = useOverlayActions();
  if (!useWasDamaged(storageKey)) return null;

  return (
    <Notice
      tone="error"
      title={DAMAGE_TITLE}
      message={DAMAGE_MESSAGES[storageKey]}
      action={{
        label: "Dismiss",
        onPress: () => engine.dismissDamageNotice(storageKey).catch(showError),
      }}
    />
  );
}
