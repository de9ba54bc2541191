create table articles (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  author_id uuid not null,
  title text not null,
  body_markdown text not null,
  -- The body without Markdown syntax, for search.
  body_text text not null,
  -- The start of the body as plain text, so that a list need not read the body.
  excerpt text not null,
  cover_url text,
  -- Null for a draft.
  published_at timestamptz(3),
  is_pinned boolean not null,
  updated_at timestamptz(3) not null,
  check (published_at is not null or not is_pinned),
  foreign key (org_id, author_id) references memberships on delete cascade
);
create index on articles (org_id, is_pinned, published_at, id) where published_at is not null;
create index on articles (org_id, updated_at, id) where published_at is null;
create index on articles (org_id, updated_at, id);
