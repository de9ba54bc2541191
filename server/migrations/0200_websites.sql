create table websites (
  org_id uuid primary key references orgs on delete cascade,
  slug text not null constraint websites_slug_key unique
    check (slug ~ '^[a-z0-9]+(-[a-z0-9]+)*$' and length(slug) between 3 and 60),
  title text not null,
  intro text not null default '',
  logo_url text,
  accent_color text not null default '#006BDB' check (accent_color ~ '^#[0-9A-F]{6}$'),
  language language not null,
  -- An ordered array of { id, heading, bodyMarkdown }.
  sections jsonb not null default '[]' check (jsonb_typeof(sections) = 'array'),
  published boolean not null default false,
  reviews_posts boolean not null default false,
  updated_at timestamptz(3) not null
);

insert into websites (org_id, slug, title, language, updated_at)
select orgs.id, 'site-' || left(gen_random_uuid()::text, 13), name, language, orgs.created_at
from orgs join users on users.id = orgs.owner_id;

create table website_preview_tokens (
  token_hash text primary key,
  org_id uuid not null references websites on delete cascade,
  device_id uuid not null references devices on delete cascade,
  expires_at timestamptz(3) not null
);
create index on website_preview_tokens (org_id);
create index on website_preview_tokens (device_id);
