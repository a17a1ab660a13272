import "@/lib/configure-zod";
import { ExpoRoot } from "expo-router";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { Fragment } from "react";
import type { Runtime } from "@/lib/runtime";
import { AppProviders } from "./app-providers";

const routeContext = require.context("../../app");

interface AppRootProps {
  runtime: Runtime;
  /** Wraps the navigator inside the providers, so an entry point can place its own views around the app. */
  Frame?: ComponentType<PropsWithChildren>;
}

export function AppRoot({
  runtime,
  Frame = Fragment,
}: AppRootProps): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <Frame>
        <ExpoRoot context={routeContext} />
      </Frame>
    </AppProviders>
  );
}
