import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useOverlayActions } from "@/context/overlay-store";
import { useAppNavigation } from "./use-app-navigation";

/** Asks before the screen is left with changes. Call the result once they are kept. */
export function useDiscardGuard(
  hasChanges: boolean,
  subject: "timer" | "task"
): () => void {
  const navigation = useAppNavigation();
  const { showConfirmation } = useOverlayActions();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) return leaveScreen();

    showConfirmation({
      title: "Discard changes?",
      message: `Your changes to this ${subject} will be lost.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
