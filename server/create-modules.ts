import { createAccountModule } from "./account/router";
import { createAuthModule } from "./auth/router";
import { createHealthModule } from "./health/router";
import type { ServerContext, ServerModule } from "./module";

export async function createModules(
  context: ServerContext,
): Promise<ServerModule[]> {
  const modules = [
    // Routers match in this order.
    createHealthModule(context),
    createAuthModule(context),
  ];
  return [...modules, createAccountModule(context, modules)];
}
