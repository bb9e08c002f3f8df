import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { type Services, ServicesContext } from "@/context/services";
import { TimeProvider } from "@/context/time-provider";
import { useResumedActivity } from "@/hooks/use-resumed-activity";
import { useColors } from "@/hooks/use-theme";

/** What both roots, `App` and `AlertApp`, provide. */
export function RootProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const colors = useColors();

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <ThemedStatusBar />
        <ErrorBoundary>
          <TimeProvider>{children}</TimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

/** A style reaches only the current activity, so it is applied again when that changes. */
function ThemedStatusBar() {
  return <StatusBar key={useResumedActivity()} style="auto" />;
}
