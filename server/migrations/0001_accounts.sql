-- Foreign keys carry org_id, so no row can point into another organization.

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  suspended boolean NOT NULL,
  revision bigint NOT NULL,
  revision_tag text NOT NULL,
  created_at timestamptz NOT NULL
);

-- A sync cursor is honoured only while its revision and tag stand here.
CREATE TABLE revisions (
  org_id uuid NOT NULL REFERENCES organizations,
  revision bigint NOT NULL,
  tag text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, revision)
);
CREATE INDEX ON revisions (created_at);

CREATE TABLE files (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  kind text NOT NULL CHECK (kind IN ('photo', 'video', 'pdf', 'logo')),
  mime_type text NOT NULL,
  size bigint NOT NULL CHECK (size > 0),
  created_at timestamptz NOT NULL,
  -- When to look whether anything still uses the file.
  review_at timestamptz,
  UNIQUE (org_id, id)
);
CREATE INDEX ON files (review_at) WHERE review_at IS NOT NULL;

CREATE TABLE locations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL CHECK (name <> ''),
  color text NOT NULL CHECK (color ~ '^#[0-9A-Fa-f]{6}$'),
  logo_link text,
  logo_file_id uuid,
  revision bigint NOT NULL,
  UNIQUE (org_id, id),
  CHECK (logo_link IS NULL OR logo_file_id IS NULL),
  FOREIGN KEY (org_id, logo_file_id) REFERENCES files (org_id, id)
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL CHECK (display_name <> ''),
  role text NOT NULL CHECK (role IN ('cook', 'manager', 'admin')),
  language text CHECK (language IN ('en', 'es')),
  active boolean NOT NULL,
  password_hash text,
  code_hash text,
  code_expires_at timestamptz,
  revision bigint NOT NULL,
  UNIQUE (org_id, id)
);
CREATE INDEX ON users (org_id, revision, id);

CREATE TABLE memberships (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  location_id uuid NOT NULL,
  PRIMARY KEY (user_id, location_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id)
);

CREATE TABLE devices (
  org_id uuid NOT NULL REFERENCES organizations,
  id text NOT NULL,
  name text NOT NULL,
  location_id uuid,
  first_seen_at timestamptz NOT NULL,
  last_sync_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_id text,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (org_id, device_id);

-- Counts guesses and requests for every server process.
CREATE TABLE tallies (
  id text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
