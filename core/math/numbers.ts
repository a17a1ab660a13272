export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Returns the nearest-rank `quantile`, in (0, 1], of a non-empty list. */
export function getQuantile(
  values: readonly number[],
  quantile: number,
): number {
  return [...values].sort((a, b) => a - b)[
    Math.ceil(quantile * values.length) - 1
  ];
}
