import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { type Services, ServicesContext } from "@/context/services";
import { TimeProvider } from "@/context/time-provider";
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
        <StatusBar style="auto" />
        <ErrorBoundary>
          <TimeProvider>{children}</TimeProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
