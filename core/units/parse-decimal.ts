type ParsedDecimal =
  | { value: number }
  | { error: "empty" | "notNumber" | "ambiguous" | "outOfRange" };

export interface DecimalRules {
  min: number;
  max: number;
  unitLabel?: string;
}

/**
 * Parses a number as people type it: a point or a comma as the decimal mark, stray
 * spaces, full-width digits and an optional trailing `unitLabel` in any letter case.
 * Either mark can also group thousands, so "1,500" is ambiguous where 1500 is within range.
 */
export function parseDecimal(
  text: string,
  { min, max, unitLabel = "" }: DecimalRules,
): ParsedDecimal {
  let digits = text.normalize("NFKC").trim().toLowerCase();
  if (unitLabel && digits.endsWith(unitLabel.toLowerCase())) {
    digits = digits.slice(0, -unitLabel.length).trim();
  }
  if (digits === "") return { error: "empty" };
  digits = digits
    .replace(/\s*[.,]\s*/, ".")
    .replace(/(\d) (?=\d{3}(\D|$))/g, "$1");
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits)) return { error: "notNumber" };
  const value = Number(digits);
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits) && value * 1000 <= max)
    return { error: "ambiguous" };
  return value >= min && value <= max ? { value } : { error: "outOfRange" };
}
