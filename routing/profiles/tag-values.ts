/** Returns whether a tag is present with any value other than `no`. */
export function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

/** Returns whether `value`, which may be a `;` list, contains one of `candidates`. */
export function hasTagValue(
  value: string | undefined,
  candidates: readonly string[],
): boolean {
  return (
    value !== undefined &&
    value.split(";").some((item) => candidates.includes(item.trim()))
  );
}
