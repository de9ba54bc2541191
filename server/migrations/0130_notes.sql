create table notes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  title text not null,
  body text not null,
  tags text[] not null,
  version integer not null default 1,
  -- The client's editing session that wrote this version.
  edit_session_id uuid,
  is_conflict_copy boolean not null default false,
  search_text text not null generated always as (normalize_search_text(title || ' ' || body)) stored,
  updated_at timestamptz(3) not null
);
create index on notes (user_id, updated_at, id);
create index on notes using gin (search_text gin_trgm_ops);
create index on notes using gin (tags);
