import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { Button, EmptyState, Screen, ThemeProvider } from "~/components/shared";
import { useServices } from "~/providers/ServicesProvider";

import { Wordmark } from "./Wordmark";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => {
    hideSplashScreen();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <Screen
        hasTint
        header={<Wordmark />}
        footer={<Button title="Retry" onPress={() => void retry()} />}
      >
        <EmptyState
          emoji="💿"
          title="The record skipped."
          message="Something went wrong in the app. If you have a room open, its guests and queue are safe."
        />
      </Screen>
    </ThemeProvider>
  );
}
