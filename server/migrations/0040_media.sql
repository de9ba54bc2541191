create table media (
  id uuid primary key,
  -- Null for an avatar. No foreign key: the row outlives its org until the files are deleted.
  org_id uuid,
  uploader_id uuid not null references users,
  name text not null,
  mime text not null,
  size integer not null check (size >= 0),
  -- Set for a decodable image, which also has a thumbnail.
  width integer,
  height integer,
  is_photo boolean not null,
  storage_key uuid not null unique,
  created_at timestamptz(3) not null,
  -- When the clean-up job first found the row without a reference; null while it has one.
  unreferenced_since timestamptz(3)
);
create index on media (unreferenced_since) where unreferenced_since is not null;

create table media_references (
  media_id uuid not null references media,
  org_id uuid references orgs on delete cascade,
  resource text not null,
  record_id uuid not null,
  primary key (resource, record_id, media_id)
);
create index on media_references (media_id);
create index on media_references (org_id);
