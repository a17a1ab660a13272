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

/** All that a deleted activity's tombstone keeps besides the id. It identifies a watch's copy of that activity. */
export const deletedSpanSchema = z.object({
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});
export type DeletedSpan = z.infer<typeof deletedSpanSchema>;

/** The reply of `GET /{resource}?since=`: the changes after that revision, oldest first. */
export interface ChangePage<Item> {
  items: Item[];
  deletedIds: string[];
  /** By id, for those of `deletedIds` that have one. */
  deletedSpans?: Record<string, DeletedSpan>;
  /** The `since` value of the next request. */
  revision: number;
  hasMore: boolean;
}
