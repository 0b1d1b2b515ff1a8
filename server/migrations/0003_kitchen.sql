CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE prep_items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  -- Shown once the recipe has left the location's book.
  recipe_name text NOT NULL,
  date date NOT NULL,
  target_qty text NOT NULL,
  assignee_id uuid,
  status text NOT NULL CHECK (status IN ('open', 'done')),
  status_at timestamptz,
  done_at timestamptz,
  done_by uuid,
  removed boolean NOT NULL,
  revision bigint NOT NULL,
  UNIQUE (org_id, id),
  CHECK ((status = 'done') = (done_at IS NOT NULL AND done_by IS NOT NULL)),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id),
  FOREIGN KEY (org_id, assignee_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, done_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON prep_items (location_id, revision, id);
CREATE INDEX ON prep_items (location_id, date);

CREATE TABLE prep_ticks (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  prep_item_id uuid NOT NULL,
  done boolean NOT NULL,
  author_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  acted_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, prep_item_id) REFERENCES prep_items (org_id, id),
  FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);

CREATE TABLE prep_templates (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  name text NOT NULL,
  weekdays integer[] NOT NULL CHECK (weekdays <@ '{0,1,2,3,4,5,6}'),
  items jsonb NOT NULL,
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id)
);
CREATE INDEX ON prep_templates (location_id);

CREATE TABLE prints (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  recipe_id uuid,
  recipe_version integer,
  allergens text[],
  allergens_checked boolean NOT NULL,
  item_text text NOT NULL CHECK (char_length(item_text) BETWEEN 1 AND 40),
  -- The item without case or accents, for the log's filter.
  item_key text NOT NULL,
  chef_id uuid NOT NULL,
  chef_name text NOT NULL,
  prep_date date NOT NULL,
  expires_on date NOT NULL CHECK (expires_on >= prep_date),
  kill_day text NOT NULL,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 50),
  confirmed_by text NOT NULL CHECK (confirmed_by IN ('printer', 'person')),
  reprint_of uuid REFERENCES prints,
  printed_by uuid NOT NULL,
  printed_at timestamptz NOT NULL,
  uploaded_by uuid NOT NULL,
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id),
  FOREIGN KEY (org_id, chef_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, printed_by) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON prints (location_id, printed_at, id);
CREATE INDEX ON prints USING gin (item_key gin_trgm_ops);

CREATE TABLE batches (
  id uuid PRIMARY KEY REFERENCES prints,
  org_id uuid NOT NULL,
  location_id uuid NOT NULL,
  recipe_id uuid,
  recipe_version integer,
  allergens text[],
  allergens_checked boolean NOT NULL,
  item_text text NOT NULL,
  chef_id uuid NOT NULL,
  chef_name text NOT NULL,
  prep_date date NOT NULL,
  expires_on date NOT NULL,
  qty integer NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'used', 'discarded')),
  status_at timestamptz,
  revision bigint NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id)
);
CREATE INDEX ON batches (location_id, revision, id);
CREATE INDEX ON batches (location_id, expires_on);
CREATE INDEX ON batches (location_id, status_at) WHERE status = 'discarded';

CREATE TABLE batch_marks (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'used', 'discarded')),
  author_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  acted_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, batch_id) REFERENCES batches (org_id, id),
  FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  location_ids uuid[] NOT NULL CHECK (cardinality(location_ids) > 0),
  title text NOT NULL,
  body text NOT NULL,
  sent_by uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  FOREIGN KEY (org_id, sent_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON notices (org_id, revision, id);
