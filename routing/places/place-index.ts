import { getDistanceM, type LatLng } from "@roundway/core/geo/coordinates";
import { decodePolyline } from "@roundway/core/geo/polyline";
import type { Landmark } from "../modes/landmark";
import { createWordMatcher, getLetterMask, MATCH_QUALITY } from "./match-text";
import type { PlaceRecord } from "./place-record";

export const MAX_RESULT_COUNT = 10;
export const MAX_QUERY_WORD_COUNT = 8;

// A score is in units of notability.
const MATCH_QUALITY_SCORE = 6;
const WHOLE_NAME_SCORE = 1;
const NAME_START_SCORE = 0.5;
const SCORE_PER_DISTANCE_DOUBLING = 0.8;
const REFERENCE_DISTANCE_M = 1000;

interface ScoredRecord {
  record: PlaceRecord;
  score: number;
}

/**
 * The landmarks of one region. A search compares each query word with each distinct
 * word of the index, which finds infixes and mistyped prefixes that a prefix tree cannot.
 */
export class PlaceIndex {
  private readonly recordsById: Map<string, PlaceRecord>;
  private readonly words: string[];
  private readonly letterMasks: Int32Array;
  /** For each of `words`, the indices of the records that contain it. */
  private readonly postings: number[][];

  constructor(private readonly records: readonly PlaceRecord[]) {
    this.recordsById = new Map(records.map((record) => [record.id, record]));
    const postingsByWord = new Map<string, number[]>();
    records.forEach(({ searchNames }, recordIndex) => {
      // People leave spaces out: "goldengate".
      const joinedName = searchNames[0].replaceAll(" ", "");
      const words = [joinedName, ...searchNames.join(" ").split(" ")];
      for (const word of [...words, ...words.map(composeSyllables)]) {
        const posting = postingsByWord.get(word);
        if (!posting) postingsByWord.set(word, [recordIndex]);
        else if (posting.at(-1) !== recordIndex) posting.push(recordIndex);
      }
    });
    this.words = [...postingsByWord.keys()];
    this.letterMasks = Int32Array.from(this.words, getLetterMask);
    this.postings = [...postingsByWord.values()];
  }

  getLandmark(id: string): Landmark | undefined {
    const record = this.recordsById.get(id);
    if (!record) return undefined;
    const { name, lat, lng, outline } = record;
    return {
      name,
      lat,
      lng,
      outline: outline ? decodePolyline(outline) : undefined,
    };
  }

  /** Returns the best records that match every word of the normalised `query`, best first. */
  findBestRecords(query: string, position?: LatLng): ScoredRecord[] {
    const queryWords = query.split(" ", MAX_QUERY_WORD_COUNT);
    const wordQualities = queryWords.map((word) => this.matchWord(word));
    const best: ScoredRecord[] = [];
    this.records.forEach((record, index) => {
      // The town that the user stands in is no suggestion.
      if (query === "" && record.kind === "district") return;
      let qualitySum = 0;
      for (const qualities of wordQualities) {
        if (qualities[index] === MATCH_QUALITY.none) return;
        qualitySum += qualities[index];
      }
      const minScore = best[MAX_RESULT_COUNT - 1]?.score ?? -Infinity;
      const baseScore =
        (MATCH_QUALITY_SCORE * qualitySum) / queryWords.length +
        record.notability;
      if (baseScore + WHOLE_NAME_SCORE <= minScore) return;
      const score =
        baseScore +
        getNameScore(record, query) -
        (position ? getDistancePenalty(record, position) : 0);
      if (score <= minScore) return;
      best.push({ record, score });
      best.sort(compareScores).splice(MAX_RESULT_COUNT);
    });
    return best;
  }

  /**
   * Returns each record's best match quality for `queryWord`. A wrong syllable is tolerated
   * only if the word matches nothing as typed, because it matches many unrelated names.
   */
  private matchWord(queryWord: string): Float32Array {
    const qualities = new Float32Array(this.records.length);
    for (const spelling of new Set([queryWord, composeSyllables(queryWord)])) {
      const getQuality = createWordMatcher(spelling);
      let maxQuality: number = MATCH_QUALITY.none;
      this.words.forEach((word, wordIndex) => {
        const quality = getQuality(word, this.letterMasks[wordIndex]);
        if (quality === MATCH_QUALITY.none) return;
        maxQuality = Math.max(maxQuality, quality);
        for (const index of this.postings[wordIndex]) {
          qualities[index] = Math.max(qualities[index], quality);
        }
      });
      if (maxQuality > MATCH_QUALITY.typo) break;
    }
    return qualities;
  }
}

/** Normalised Hangul is jamo, in which one wrong syllable is up to three typos. */
function composeSyllables(word: string): string {
  return word.normalize("NFC");
}

export function compareScores(a: ScoredRecord, b: ScoredRecord): number {
  return b.score - a.score;
}

function getNameScore({ searchNames }: PlaceRecord, query: string): number {
  if (searchNames.includes(query)) return WHOLE_NAME_SCORE;
  return searchNames[0].startsWith(query) ? NAME_START_SCORE : 0;
}

function getDistancePenalty(record: PlaceRecord, position: LatLng): number {
  const distanceM = Math.max(
    0,
    getDistanceM(position, record) - record.radiusM,
  );
  return (
    SCORE_PER_DISTANCE_DOUBLING *
    Math.log2(1 + distanceM / REFERENCE_DISTANCE_M)
  );
}
