import type { Bounds } from "@roundway/core/geo/coordinates";

/** A 1° tile, identified by its south-west corner. */
interface DegreeTile {
  south: number;
  west: number;
}

/** Returns the two halves of an SRTM tile name, such as `N37` and `W123`. */
export function getTileNameParts({
  south,
  west,
}: DegreeTile): [string, string] {
  return [
    (south < 0 ? "S" : "N") + String(Math.abs(south)).padStart(2, "0"),
    (west < 0 ? "W" : "E") + String(Math.abs(west)).padStart(3, "0"),
  ];
}

/** Finds a tile name in `fileName`, as in `N37W123.SRTMGL1.hgt.zip` or `NASADEM_HGT_s34e151.zip`. */
export function parseTileName(fileName: string): DegreeTile | null {
  const match = /([NS])(\d\d)([EW])(\d{3})/.exec(fileName.toUpperCase());
  return (
    match && {
      south: Number(match[2]) * (match[1] === "S" ? -1 : 1),
      west: Number(match[4]) * (match[3] === "W" ? -1 : 1),
    }
  );
}

export function listDegreeTiles(bounds: Bounds): DegreeTile[] {
  const tiles: DegreeTile[] = [];
  for (let south = Math.floor(bounds[1]); south <= bounds[3]; south++) {
    for (let west = Math.floor(bounds[0]); west <= bounds[2]; west++) {
      tiles.push({ south, west });
    }
  }
  return tiles;
}
