import { useCallback, useState } from "react";
import {
  createTargetKmFieldSchema,
  formatTargetDistance,
} from "@/lib/route-builder/target-distance";
import { useUser } from "./use-account";
import { useBuildDraft } from "./use-build-draft";

export interface DistanceField {
  text: string;
  errorMessage: string | undefined;
  changeText(text: string): void;
  /** Tidies valid text, or reveals the error of invalid text. Returns true if the text is valid. */
  commitText(): boolean;
  setTargetKm(targetKm: number): void;
}

interface Edit {
  text: string;
  /** The draft's formatted distance after the edit. The edit lapses when that changes. */
  draftText: string;
  isErrorVisible?: boolean;
}

/** Binds typed text to the draft's distance, which always holds the last valid value. */
export function useDistanceField(): DistanceField {
  const { units } = useUser();
  const [{ targetKm }, updateDraft] = useBuildDraft();
  const [edit, setEdit] = useState<Edit | null>(null);
  const target = formatTargetDistance(targetKm, units);
  if (edit && edit.draftText !== target.text) setEdit(null);
  const error =
    edit && createTargetKmFieldSchema(units).safeParse(edit.text).error;

  const setTargetKm = useCallback(
    (chosenKm: number) => {
      setEdit(null);
      updateDraft({ targetKm: chosenKm });
    },
    [updateDraft],
  );

  return {
    text: edit?.text ?? target.value,
    errorMessage: edit?.isErrorVisible ? error?.issues[0].message : undefined,
    changeText(text) {
      const typedKm =
        createTargetKmFieldSchema(units).safeParse(text).data ?? targetKm;
      setEdit({ text, draftText: formatTargetDistance(typedKm, units).text });
      updateDraft({ targetKm: typedKm });
    },
    commitText() {
      setEdit(error ? { ...edit, isErrorVisible: true } : null);
      return !error;
    },
    setTargetKm,
  };
}
