import { useMemo } from "react";
import { useStore } from "zustand";
import type { ResolvedDraft } from "@/lib/route-builder/draft";
import type { RouteBuilder } from "@/lib/route-builder/route-builder";
import { useAccount, useUser } from "./use-account";

export function useBuildDraft(): [ResolvedDraft, RouteBuilder["updateDraft"]] {
  const { draftStore, updateDraft } = useAccount().routeBuilder;
  const { defaultActivity } = useUser();
  const draft = useStore(draftStore);
  return [
    useMemo(
      () => ({ ...draft, activity: draft.activity ?? defaultActivity }),
      [draft, defaultActivity],
    ),
    updateDraft,
  ];
}
