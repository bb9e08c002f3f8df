import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";
import { useResumedActivity } from "./use-resumed-activity";

/** Consumes Android's Back while the component is mounted. */
export function useBackHandler(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  // Both roots share BackHandler, which asks the latest listener first.
  // Subscribing again on each activity change keeps this one ahead of the navigator's.
  const resumedActivity = useResumedActivity();

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [resumedActivity]);
}
