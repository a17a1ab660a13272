/**
 * An edge's attributes are one 32-bit word: the road class in bits 0-3, the surface
 * in bits 4-5, then the flags.
 */
import type { ActivityType } from "@roundway/core/schemas/fields";

export const PROFILES = ["foot", "bicycle"] as const;
export type Profile = (typeof PROFILES)[number];

/** Classes from `Driveway` upwards carry motor traffic, in ascending order of volume. */
export enum RoadClass {
  Path,
  Footway,
  Sidewalk,
  Crossing,
  Cycleway,
  Pedestrian,
  Steps,
  Track,
  Driveway,
  Service,
  Residential,
  Unclassified,
  Tertiary,
  Secondary,
  Primary,
  Trunk,
}

export enum Surface {
  Paved,
  Cobbled,
  Gravel,
  Natural,
}

const ROAD_CLASS_MASK = 0b1111;
const SURFACE_MASK = 0b11;
export const SURFACE_SHIFT = 4;

export const LIT = 1 << 6;
export const UNLIT = 1 << 7;
/** In a park or wood, or beside water. */
export const GREEN = 1 << 8;
export const BESIDE_MAJOR_ROAD = 1 << 9;
export const TUNNEL = 1 << 10;
export const HAS_SIDEWALK = 1 << 11;
export const HAS_CYCLE_FACILITY = 1 << 12;
/** Legal, but used only where nothing else connects. */
export const DISCOURAGED: Record<Profile, number> = {
  foot: 1 << 13,
  bicycle: 1 << 14,
};
/** The bits that determine an edge's cost per metre. */
export const COST_FACTOR_MASK = (1 << 15) - 1;

export const BRIDGE = 1 << 15;
export const ROUNDABOUT = 1 << 16;
/** Set on a minor edge whose first or last node lies on a major road. */
export const STARTS_AT_MAJOR_ROAD = 1 << 17;
export const ENDS_AT_MAJOR_ROAD = 1 << 18;
/** Travel in the way's direction is legal. The next higher bit is the opposite direction. */
export const FORWARD_ACCESS: Record<Profile, number> = {
  foot: 1 << 19,
  bicycle: 1 << 21,
};

/** Multiplied by a `FORWARD_ACCESS` flag, a value gives the access flags of its directions. */
export enum Directions {
  Forward = 1,
  Backward = 2,
  Both = 3,
}

/** Returns the access flags of both directions. */
export function getAccessMask(profile: Profile): number {
  return FORWARD_ACCESS[profile] * Directions.Both;
}

export const ANY_ACCESS = getAccessMask("foot") | getAccessMask("bicycle");

export function getProfile(activity: ActivityType): Profile {
  return activity === "ride" ? "bicycle" : "foot";
}

export function getRoadClass(attributes: number): RoadClass {
  return attributes & ROAD_CLASS_MASK;
}

export function getSurface(attributes: number): Surface {
  return (attributes >> SURFACE_SHIFT) & SURFACE_MASK;
}

export function isMajorRoad(attributes: number): boolean {
  return getRoadClass(attributes) >= RoadClass.Secondary;
}

export function isStreet(attributes: number): boolean {
  return getRoadClass(attributes) >= RoadClass.Residential;
}

export function isUnpaved(attributes: number): boolean {
  return getSurface(attributes) >= Surface.Gravel;
}

export function isTwoWay(attributes: number, profile: Profile): boolean {
  return (attributes & getAccessMask(profile)) === getAccessMask(profile);
}

/** Returns whether `profile` may follow `arc`, whose edge has `attributes`. */
export function isArcOpen(
  attributes: number,
  arc: number,
  profile: Profile,
): boolean {
  // A computed property name is slow in the loops that call this.
  const forwardAccess =
    profile === "foot" ? FORWARD_ACCESS.foot : FORWARD_ACCESS.bicycle;
  return (attributes & (forwardAccess << (arc & 1))) !== 0;
}
