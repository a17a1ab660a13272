import { range, tickStep } from "d3-array";

const TARGET_INTERVAL_COUNT = 3;

type Interval = readonly [from: number, to: number];

interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** Returns the linear function that maps `domain` to `output`. An empty domain maps to the middle. */
export function createScale(
  domain: Interval,
  output: Interval,
): (value: number) => number {
  const domainSpan = domain[1] - domain[0];
  return (value) =>
    output[0] +
    (output[1] - output[0]) *
      (domainSpan === 0 ? 0.5 : (value - domain[0]) / domainSpan);
}

/** Returns an interval of at least `minSpan` around non-empty `values`. It is negative only where a value is. */
export function getPaddedExtent(
  values: readonly number[],
  minSpan: number,
): Interval {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = Math.max(0, minSpan - (highest - lowest)) / 2;
  const from = Math.max(lowest - padding, lowest < 0 ? -Infinity : 0);
  return [from, Math.max(highest, from + minSpan)];
}

/** Returns an axis with round limits. `steps` lists the allowed tick intervals in ascending order. */
export function createValueAxis(
  values: readonly number[],
  {
    minSpan = 1,
    steps = [],
  }: { minSpan?: number; steps?: readonly number[] } = {},
): ValueAxis {
  const [from, to] = getPaddedExtent(values, minSpan);
  const step =
    steps.find((candidate) => candidate * TARGET_INTERVAL_COUNT >= to - from) ??
    tickStep(from, to, TARGET_INTERVAL_COUNT);
  const ticks = range(Math.floor(from / step), Math.ceil(to / step) + 1).map(
    (index) => Number((index * step).toPrecision(12)),
  );
  return { min: ticks[0], max: ticks[ticks.length - 1], ticks };
}
