create type org_type as enum ('company', 'association', 'school', 'family');
create type member_role as enum ('admin', 'editor', 'member');
create type membership_status as enum ('active', 'left');

create table orgs (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  type org_type not null,
  invite_code text not null unique check (length(invite_code) = 8),
  owner_id uuid not null,
  time_zone text not null,
  currency_code text not null,
  region_code text not null,
  created_at timestamptz(3) not null
);

create table memberships (
  org_id uuid not null references orgs on delete cascade,
  user_id uuid not null references users,
  role member_role not null,
  position text,
  status membership_status not null default 'active',
  -- normalize_search_text(users.display_name), copied here so that one index orders a directory.
  search_name text not null,
  joined_at timestamptz(3) not null,
  primary key (org_id, user_id)
);
create index on memberships (user_id);
create index on memberships (org_id, search_name, user_id);
create index on memberships (org_id, search_name, user_id) where status = 'active';

alter table orgs add foreign key (id, owner_id) references memberships (org_id, user_id)
  deferrable initially deferred;
