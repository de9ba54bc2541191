-- Pads numbers with zeros, so that "Week 2" sorts before "Week 10". The length fits a B-tree entry.
create function build_sort_name(name text) returns text
language sql immutable parallel safe
return left(
  regexp_replace(
    regexp_replace(normalize_search_text(name), '[0-9]+', '000000000\&', 'g'),
    '0*([0-9]{10,})', '\1', 'g'
  ),
  300
);

create table file_items (
  id uuid primary key,
  org_id uuid not null references orgs on delete cascade,
  parent_id uuid check (parent_id <> id),
  -- Never null, so that the top level uses the same indexes as any other level.
  parent_key uuid not null generated always as (coalesce(parent_id, org_id)) stored,
  name text not null,
  search_name text not null generated always as (normalize_search_text(name)) stored,
  sort_name text collate "C" not null generated always as (build_sort_name(name)) stored,
  is_folder boolean not null,
  -- media_id and size are those of the current version.
  media_id uuid references media,
  size integer not null default 0,
  version integer not null default 1,
  updated_by uuid not null references users,
  updated_at timestamptz(3) not null,
  -- Set on every item in the trash: the item itself, or the ancestor with which it was deleted.
  trash_root_id uuid,
  deleted_by uuid references users,
  deleted_at timestamptz(3),
  check (is_folder = (media_id is null)),
  check (num_nulls(trash_root_id, deleted_by, deleted_at) in (0, 3)),
  unique (org_id, id),
  foreign key (org_id, parent_id) references file_items (org_id, id) on delete cascade
);
create unique index on file_items (org_id, parent_key, lower(name)) where deleted_at is null;
create index on file_items (org_id, parent_key, (not is_folder), sort_name, id)
  where deleted_at is null;
create index on file_items (org_id, parent_key, is_folder, updated_at, id) where deleted_at is null;
create index on file_items (org_id, parent_key, is_folder, size, updated_at, id)
  where deleted_at is null;
create index on file_items (org_id, updated_at, id) where deleted_at is null;
create index on file_items (org_id, deleted_at, id) where trash_root_id = id;
create index on file_items (trash_root_id) where trash_root_id is not null;
create index on file_items (org_id, parent_id);
create index on file_items (media_id);

create table file_versions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  file_item_id uuid not null,
  version integer not null check (version > 0),
  media_id uuid not null references media,
  author_id uuid not null references users,
  -- The client's editing session that wrote this version.
  edit_session_id uuid,
  -- True when the author had not seen the preceding version.
  is_conflict boolean not null default false,
  restored_version integer check (restored_version < version),
  created_at timestamptz(3) not null,
  unique (file_item_id, version),
  foreign key (org_id, file_item_id) references file_items (org_id, id) on delete cascade
);
create index on file_versions (media_id);

-- A file's text in overlapping chunks. A whole document contains most trigrams, so an index on it
-- would exclude few rows, and every remaining row would be decompressed for the recheck.
create table file_text_chunks (
  org_id uuid not null,
  file_item_id uuid not null,
  chunk_index integer not null,
  text text not null,
  search_text text not null generated always as (normalize_search_text(text)) stored,
  primary key (file_item_id, chunk_index),
  foreign key (org_id, file_item_id) references file_items (org_id, id) on delete cascade
);
alter table file_text_chunks alter column search_text set storage main;
create index on file_text_chunks using gin (search_text gin_trgm_ops);

-- Every substring of one or two characters in a file's search_text. Most Chinese words are that
-- short, and a trigram index cannot find them.
create table file_short_terms (
  org_id uuid not null,
  file_item_id uuid primary key,
  terms text[] collate "C" not null,
  foreign key (org_id, file_item_id) references file_items (org_id, id) on delete cascade
);
-- With statistics the planner would scan the table for a common term and decompress every array.
alter table file_short_terms alter column terms set statistics 0;
create index on file_short_terms using gin (terms) with (fastupdate = off);
