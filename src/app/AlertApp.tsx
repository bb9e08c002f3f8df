import { useEffect } from "react";
import { useHasAlert, useLoadStatus } from "@/context/engine-state";
import { type Services, usePlatform } from "@/context/services";
import { CurrentAlert } from "./CurrentAlert";
import { RootProviders } from "./RootProviders";

/** The root above the lock screen. It has no navigator, so nothing else can be reached. */
export function AlertApp(services: Services) {
  return (
    <RootProviders services={services}>
      <AlertActivityContent />
    </RootProviders>
  );
}

function AlertActivityContent() {
  const { activities } = usePlatform();
  const isLoading = useLoadStatus("pendingDialogs") === "loading";
  const isFinished = !useHasAlert() && !isLoading;

  useEffect(() => {
    if (isFinished) activities.finishAlertActivity();
  }, [activities, isFinished]);

  return <CurrentAlert />;
}
