ALTER TABLE users
  ADD COLUMN field_updated_at jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN revision bigint NOT NULL DEFAULT 0,
  ADD COLUMN track_byte_count bigint NOT NULL DEFAULT 0;

-- A user's ID is a salted hash of the address. An account that a restore from backup has lost thus
-- gets the same ID at its next sign-in, and its devices upload their data again. Deleting an account
-- replaces its salt, so that the address's next account gets another ID and stays empty. Addresses
-- share a fixed number of salts, which record nothing about any of them.
CREATE TABLE user_id_salts (
  bucket integer PRIMARY KEY,
  salt uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO user_id_salts (bucket) SELECT generate_series(0, 4095);

CREATE FUNCTION get_salt_bucket(email text) RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT ('x' || encode(sha256(convert_to(email, 'UTF8')), 'hex'))::bit(12)::integer
$$;

-- Returns the user's next revision. The row lock lasts until commit, so revisions become visible
-- in ascending order and a reader cannot skip one. The clock is a lower bound so that, after a
-- restore from backup, new revisions still exceed those that devices have seen.
CREATE FUNCTION allocate_revision(owner_id uuid) RETURNS bigint LANGUAGE sql AS $$
  UPDATE users
  SET revision = greatest(revision + 1, (extract(epoch FROM now()) * 1000)::bigint)
  WHERE id = owner_id
  RETURNING revision
$$;

-- The columns of every synced table. `data` is the record as the API returns it, validated by its
-- schema in core/schemas. A row whose `data` is NULL is a tombstone, and can have a `deleted_span`.
CREATE TABLE routes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL,
  data json,
  deleted_span json,
  byte_count integer GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED,
  UNIQUE (user_id, revision) INCLUDE (byte_count)
);

CREATE TABLE goals (
  LIKE routes INCLUDING ALL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

-- `route_id` is no foreign key, because a record can be uploaded before its route.
CREATE TABLE activities (
  LIKE routes INCLUDING ALL,
  route_id uuid GENERATED ALWAYS AS ((data ->> 'routeId')::uuid) STORED,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON activities (user_id, route_id) WHERE route_id IS NOT NULL;

CREATE TABLE planned_workouts (
  LIKE activities INCLUDING ALL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

-- A row outlives its activity, so that a deleted workout is not imported again.
CREATE TABLE imported_workouts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  external_id text NOT NULL,
  activity_id uuid NOT NULL,
  PRIMARY KEY (user_id, external_id)
);

CREATE TABLE track_chunks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  chunk_index integer NOT NULL,
  track_version integer NOT NULL,
  points json NOT NULL,
  byte_count integer GENERATED ALWAYS AS (octet_length(points::text)) STORED,
  PRIMARY KEY (activity_id, chunk_index)
);
CREATE INDEX ON track_chunks (user_id, activity_id, chunk_index);

CREATE TABLE coach_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  data json NOT NULL
);
