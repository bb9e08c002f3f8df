import type { PermissionName } from "@/constants/permissions";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";

export function useRequestPermission(): (
  name: PermissionName
) => Promise<void> {
  const engine = useEngine();
  const { showToast } = useOverlayActions();

  return (name) =>
    engine.requestPermission(name).catch(() =>
      showToast({
        message:
          "Android couldn’t open that setting. Look for it in the Settings app.",
      })
    );
}
