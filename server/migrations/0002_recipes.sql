CREATE TABLE recipes (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  -- Null for a recipe that the whole group shares.
  location_id uuid,
  name text NOT NULL CHECK (name <> ''),
  name_es text NOT NULL,
  label_name text NOT NULL CHECK (char_length(label_name) BETWEEN 1 AND 24),
  type text NOT NULL CHECK (type IN ('prep', 'plated', 'cocktail')),
  category text NOT NULL,
  station text NOT NULL,
  yield_text text NOT NULL,
  ingredients jsonb NOT NULL CHECK (jsonb_typeof(ingredients) = 'array'),
  procedure_en text NOT NULL,
  procedure_es text NOT NULL,
  spanish_stale boolean NOT NULL,
  -- Empty means checked and none. Null means that nobody checked.
  allergens text[] CHECK (
    allergens <@ '{milk,egg,fish,shellfish,tree nut,peanut,wheat,soy,sesame}'
  ),
  allergens_stale boolean NOT NULL,
  allergens_changed_at timestamptz,
  shelf_life_days integer CHECK (shelf_life_days BETWEEN 0 AND 365),
  storage text NOT NULL,
  storage_es text NOT NULL,
  pdf_file_id uuid,
  pdf_version integer NOT NULL,
  active boolean NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, pdf_file_id) REFERENCES files (org_id, id)
);
CREATE INDEX ON recipes (org_id, revision, id);
CREATE INDEX ON recipes (pdf_file_id) WHERE pdf_file_id IS NOT NULL;

CREATE TABLE recipe_links (
  org_id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  sub_recipe_id uuid NOT NULL CHECK (sub_recipe_id <> recipe_id),
  position integer NOT NULL,
  PRIMARY KEY (recipe_id, sub_recipe_id),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id),
  FOREIGN KEY (org_id, sub_recipe_id) REFERENCES recipes (org_id, id)
);
CREATE INDEX ON recipe_links (sub_recipe_id);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  file_id uuid NOT NULL,
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (recipe_id, file_id),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id),
  FOREIGN KEY (org_id, file_id) REFERENCES files (org_id, id)
);
CREATE INDEX ON media (file_id);

CREATE TABLE recipe_versions (
  org_id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  version integer NOT NULL,
  content jsonb NOT NULL,
  note text NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (recipe_id, version),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id),
  FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id)
);

CREATE TABLE recipe_updates (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  version integer NOT NULL,
  note text NOT NULL,
  changes jsonb NOT NULL,
  location_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, recipe_id) REFERENCES recipes (org_id, id)
);
CREATE INDEX ON recipe_updates (org_id, revision, id);
CREATE INDEX ON recipe_updates (org_id, created_at, id);

CREATE TABLE acknowledgements (
  org_id uuid NOT NULL,
  update_id uuid NOT NULL,
  device_id text NOT NULL,
  location_id uuid NOT NULL,
  user_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  ack_at timestamptz NOT NULL,
  PRIMARY KEY (update_id, device_id),
  FOREIGN KEY (org_id, update_id) REFERENCES recipe_updates (org_id, id),
  FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id),
  FOREIGN KEY (org_id, location_id) REFERENCES locations (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON acknowledgements (org_id, device_id);

CREATE TABLE imports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('previewed', 'done', 'undone')),
  file_names text[] NOT NULL,
  -- The versions that the import wrote, which Undo needs.
  items jsonb NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON imports (org_id, created_at);
