import type { Maneuver } from "@roundway/core/schemas/route";

export type Movement = Pick<Maneuver, "action" | "modifier" | "roundaboutExit">;

function formatMovement({
  action,
  modifier,
  roundaboutExit,
}: Movement): string {
  if (roundaboutExit) return `At the roundabout, take exit ${roundaboutExit}`;
  if (action === "arrive") return "You're back at the start";
  if (action === "uturn") return "Turn around";
  if (action === "straight") return "Continue straight";
  if (modifier === "keep") return `Keep ${action}`;
  if (modifier === "slight") return `Bear ${action}`;
  return modifier === "sharp" ? `Turn sharp ${action}` : `Turn ${action}`;
}

export function formatInstruction(
  movement: Movement,
  streetName: string,
): string {
  return streetName
    ? `${formatMovement(movement)} onto ${streetName}`
    : formatMovement(movement);
}
