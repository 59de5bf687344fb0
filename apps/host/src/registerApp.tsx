import "../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { ServicesProvider } from "./providers/ServicesProvider";
import { routeContext } from "./routeContext";
import type { Services } from "./services/Services";

/** Starts the app on `services`. The root layout hides the splash screen. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  ));
}
