import type {
  ChangePage,
  DeletedSpan,
  SyncedRecord,
} from "@roundway/core/schemas/sync";
import type { ApiClient } from "@/lib/api/api-client";

/** The server's side of a collection. */
export interface RemoteResource<Item> {
  /** Resolves to the version that won on the server. */
  putRecord(record: Item): Promise<Item>;
  deleteRecord?(id: string, deletedSpan?: DeletedSpan): Promise<void>;
  listChanges(sinceRevision: number): Promise<ChangePage<Item>>;
  /** Runs when the sync epoch changes. Resolves to the records of which the server lacks a part that `listChanges` omits. */
  findIncompleteIds?(): Promise<string[]>;
}

export function createListResource<Item extends SyncedRecord>(
  api: ApiClient,
  path: string,
): RemoteResource<Item> {
  return {
    putRecord: (record) =>
      api.requestJson("PUT", `${path}/${record.id}`, { body: record }),
    deleteRecord: (id, deletedSpan) =>
      api.requestJson(
        "DELETE",
        `${path}/${id}${deletedSpan ? `?${new URLSearchParams(deletedSpan)}` : ""}`,
      ),
    listChanges: (sinceRevision) =>
      api.requestJson("GET", `${path}?since=${sinceRevision}`),
  };
}

/** Presents a resource of which each account has exactly one as a list whose record has `userId` as its id. */
export function createSingletonResource<Item extends SyncedRecord>(
  api: ApiClient,
  path: string,
  writeMethod: "PUT" | "PATCH",
  userId: string,
  getBody: (record: Item) => object = (record) => record,
): RemoteResource<Item> {
  const requestRecord = async (
    method: "GET" | typeof writeMethod,
    body?: object,
  ): Promise<Item> => ({
    ...(await api.requestJson<Item>(method, path, { body })),
    id: userId,
  });
  return {
    putRecord: (record) => requestRecord(writeMethod, getBody(record)),
    listChanges: async () => ({
      items: [await requestRecord("GET")],
      deletedIds: [],
      revision: 0,
      hasMore: false,
    }),
  };
}
