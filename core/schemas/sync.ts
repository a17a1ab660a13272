import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

/** The time of the edit. Of two versions of a record, the one with the later value wins. */
export const updatedAtSchema = timestampSchema.default(() =>
  new Date().toISOString(),
);

export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: updatedAtSchema,
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** The reply of `GET /{resource}?since=`: the changes after that revision, oldest first. */
export interface ChangePage<Item> {
  items: Item[];
  deletedIds: string[];
  /** The `since` value of the next request. */
  revision: number;
  hasMore: boolean;
}
