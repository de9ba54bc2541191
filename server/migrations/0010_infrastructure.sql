create extension if not exists btree_gist;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Folds case, accents and character width. Declared immutable so that indexes can use it.
create function normalize_search_text(value text) returns text
language sql immutable parallel safe
return lower(public.unaccent('public.unaccent', normalize(value, nfkc)));

-- A LIKE pattern that matches search_text literally, anywhere in a normalized value.
create function build_search_pattern(search_text text) returns text
language sql immutable parallel safe
return '%' || regexp_replace(normalize_search_text(search_text), '([\\%_])', '\\\1', 'g') || '%';

-- The layout of these two tables is set by rate-limiter-flexible and @socket.io/postgres-adapter.
create table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
