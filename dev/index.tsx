import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { PropsWithChildren, ReactNode } from "react";
import { AppRoot } from "@/components/shell/app-root";
import { createDevEnvironment } from "./dev-environment";
import { applyInitialPosition } from "./initial-position";
import { DevPanel } from "./panel/dev-panel";

const environment = createDevEnvironment();

// The handle appears after the initial position is set, so that a test's own position is never overwritten.
void applyInitialPosition(environment)
  .catch(console.warn)
  .then(() => (window.roundwayDev = environment));

function DevFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <DevPanel {...environment} />
      {children}
    </>
  );
}

registerRootComponent(() => (
  <AppRoot runtime={environment.runtime} Frame={DevFrame} />
));
