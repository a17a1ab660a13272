import { createApiClient, type ApiClient } from "./api/api-client";
import type { Services } from "./platform/services";
import { Session } from "./session/session";
import { createDatabase, type Database } from "./storage/database";

/** The objects that live as long as the process. They exist outside React, so background tasks reach them too. */
export interface Runtime {
  services: Services;
  /** A client that sends no token. */
  publicApi: ApiClient;
  database: Database;
  session: Session;
}

export function createRuntime(services: Services): Runtime {
  const publicApi = createApiClient(services.apiUrl);
  const database = createDatabase(services.openDatabase);
  return {
    services,
    publicApi,
    database,
    session: new Session(services, database),
  };
}
