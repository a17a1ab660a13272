export const TILE_CACHE_SCHEMA = `
  CREATE TABLE map_tiles (
    user_id TEXT NOT NULL,
    region_id TEXT NOT NULL,
    address TEXT NOT NULL,
    version TEXT NOT NULL,
    used_at_ms INTEGER NOT NULL,
    bytes BLOB,
    PRIMARY KEY (user_id, region_id, address)
  );

  CREATE TABLE map_tile_pins (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    fingerprint TEXT,
    addresses TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
`;
