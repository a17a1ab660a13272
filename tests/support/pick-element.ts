import type { RandomSource } from "@roundway/core/math/random";

export function pickElement<Element>(
  elements: Element[],
  random: RandomSource,
) {
  return elements[Math.floor(random() * elements.length)];
}
