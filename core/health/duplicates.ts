const MIN_OVERLAP_SHARE_OF_SHORTER = 0.5;
/** Keeps a recording of a few minutes from replacing a long workout around it. */
const MIN_OVERLAP_SHARE_OF_LONGER = 0.2;

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function parseTimeSpan(times: {
  startedAt: string;
  endedAt: string;
}): TimeSpan {
  return {
    startMs: Date.parse(times.startedAt),
    endMs: Date.parse(times.endedAt),
  };
}

/** True if two recordings overlap enough to describe one workout. */
export function isSameWorkout(left: TimeSpan, right: TimeSpan): boolean {
  const overlapMs =
    Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
  const leftMs = left.endMs - left.startMs;
  const rightMs = right.endMs - right.startMs;
  return (
    overlapMs >= MIN_OVERLAP_SHARE_OF_SHORTER * Math.min(leftMs, rightMs) &&
    overlapMs >= MIN_OVERLAP_SHARE_OF_LONGER * Math.max(leftMs, rightMs)
  );
}

/**
 * Returns `spans` in start order, with only the highest-ranked recording of each workout.
 * A span of rank `Infinity` is always kept. Of equal ranks, the earlier span is kept.
 */
export function removeDuplicates<Span extends TimeSpan>(
  spans: readonly Span[],
  getRank: (span: Span) => number,
): Span[] {
  const sortedSpans = [...spans].sort((a, b) => a.startMs - b.startMs);
  const duplicates = new Set<Span>();
  sortedSpans.forEach((span, index) => {
    for (
      let laterIndex = index + 1;
      !duplicates.has(span) && sortedSpans[laterIndex]?.startMs <= span.endMs;
      laterIndex++
    ) {
      const laterSpan = sortedSpans[laterIndex];
      if (duplicates.has(laterSpan) || !isSameWorkout(span, laterSpan))
        continue;
      const lowerRanked = getRank(laterSpan) > getRank(span) ? span : laterSpan;
      if (getRank(lowerRanked) < Infinity) duplicates.add(lowerRanked);
    }
  });
  return sortedSpans.filter((span) => !duplicates.has(span));
}

/** Returns the `spans` that describe the same workout as one of `originals`. */
export function selectCopies<Span extends TimeSpan>(
  spans: readonly Span[],
  originals: readonly TimeSpan[],
): Span[] {
  // One sorted pass rules out nearly all spans, which avoids comparing every pair.
  const originalSet = new Set(originals);
  const distinctSpans = new Set(
    removeDuplicates([...originals, ...spans], (span) =>
      originalSet.has(span) ? Infinity : 0,
    ),
  );
  return spans.filter(
    (span) =>
      !distinctSpans.has(span) &&
      originals.some((original) => isSameWorkout(span, original)),
  );
}
