CREATE TABLE live_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The row of `sessions` that started it. No foreign key: an ended session outlasts that row.
  sign_in_id uuid NOT NULL,
  -- No foreign key: the activity is uploaded after the workout.
  activity_id uuid NOT NULL,
  activity text NOT NULL,
  route_polyline text,
  last_sequence integer NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text
);
CREATE INDEX ON live_sessions (user_id);
CREATE UNIQUE INDEX ON live_sessions (user_id) WHERE ended_at IS NULL;

-- A session leaves this view at its limits, even before a server marks it as ended.
-- The sequence limit bounds its storage; six hours need 2,160 updates.
CREATE VIEW active_live_sessions AS
  SELECT * FROM live_sessions
  WHERE ended_at IS NULL AND expires_at > now() AND last_sequence < 10000;

CREATE TABLE live_updates (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  measured_at timestamptz NOT NULL,
  sequence integer NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  data jsonb NOT NULL,
  PRIMARY KEY (session_id, measured_at)
);

-- An invite names an address, which need not have an account yet.
CREATE TABLE live_invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  email text NOT NULL,
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'declined', 'revoked')),
  send_count integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A lease that the instance with the watcher's socket renews.
  watching_until timestamptz,
  UNIQUE (session_id, email)
);
CREATE INDEX ON live_invites (email);
CREATE INDEX ON live_invites (watching_until) WHERE watching_until IS NOT NULL;

-- The e-mail of each invite that is not revoked. Its sender sees only 'failed' and 'limited':
-- the time from 'sending' to 'sent' would reveal a block.
CREATE TABLE invite_mails (
  invite_id uuid PRIMARY KEY REFERENCES live_invites ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('sending', 'sent', 'failed', 'limited')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- The time of the next attempt, or NULL if none follows.
  due_at timestamptz
);
CREATE INDEX ON invite_mails (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE blocked_users (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX ON blocked_users (blocked_id);

-- The access rule: besides its owner, only the `user_id` of a row here may watch a session.
CREATE VIEW received_invites AS
  SELECT invite.id, invite.session_id, invite.created_at, recipient.id AS user_id
  FROM live_invites invite
  JOIN users recipient ON recipient.email = invite.email
  JOIN live_sessions live ON live.id = invite.session_id
  WHERE invite.status = 'sent' AND NOT EXISTS (
    SELECT FROM blocked_users block
    WHERE block.user_id = recipient.id AND block.blocked_id = live.user_id
  );

-- Each `live_change` notification names a live session or a user. Every server instance then
-- authorises that topic's sockets again. Triggers also cover the cascade of an account deletion.
CREATE FUNCTION handle_live_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM live_updates WHERE session_id = NEW.id;
  DELETE FROM invite_mails USING live_invites WHERE id = invite_id AND session_id = NEW.id;
  PERFORM pg_notify('live_change', NEW.id::text);
  PERFORM pg_notify('live_change', user_id::text) FROM received_invites WHERE session_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER handle_live_session_end AFTER UPDATE OF ended_at ON live_sessions
  FOR EACH ROW EXECUTE FUNCTION handle_live_session_end();

-- A device without a valid token cannot end its session, so every revocation does.
CREATE FUNCTION end_signed_out_live_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE live_sessions SET ended_at = least(now(), expires_at), end_reason = 'stopped', route_polyline = NULL
  WHERE user_id = OLD.user_id AND sign_in_id = OLD.id AND ended_at IS NULL;
  RETURN NULL;
END
$$;
CREATE TRIGGER end_signed_out_live_session AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION end_signed_out_live_session();

CREATE FUNCTION notify_invite_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_change', coalesce(NEW.session_id, OLD.session_id)::text);
  IF NEW.status IS DISTINCT FROM OLD.status THEN
    PERFORM pg_notify('live_change', id::text) FROM users WHERE email = coalesce(NEW.email, OLD.email);
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER notify_invite_change AFTER INSERT OR DELETE OR UPDATE OF status ON live_invites
  FOR EACH ROW EXECUTE FUNCTION notify_invite_change();
CREATE TRIGGER notify_presence_change AFTER UPDATE OF watching_until ON live_invites
  FOR EACH ROW WHEN ((NEW.watching_until IS NULL) <> (OLD.watching_until IS NULL))
  EXECUTE FUNCTION notify_invite_change();

CREATE FUNCTION notify_mail_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_change', live.user_id::text)
  FROM live_invites invite JOIN live_sessions live ON live.id = invite.session_id
  WHERE invite.id = NEW.invite_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER notify_mail_change AFTER UPDATE OF status ON invite_mails
  FOR EACH ROW WHEN ('failed' IN (OLD.status, NEW.status)) EXECUTE FUNCTION notify_mail_change();

CREATE FUNCTION notify_block_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_change', coalesce(NEW.user_id, OLD.user_id)::text);
  RETURN NULL;
END
$$;
CREATE TRIGGER notify_block_change AFTER INSERT OR DELETE ON blocked_users
  FOR EACH ROW EXECUTE FUNCTION notify_block_change();
