create table departments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  name text not null,
  parent_id uuid check (parent_id <> id),
  head_id uuid,
  unique (org_id, id),
  foreign key (org_id, parent_id) references departments (org_id, id) deferrable initially deferred,
  -- Deferred, because departments and memberships reference each other when their org is deleted.
  foreign key (org_id, head_id) references memberships deferrable initially deferred
);
create index on departments (org_id, name, id);
create index on departments (org_id, parent_id);
create index on departments (org_id, head_id);

alter table memberships
  add column department_id uuid,
  add column left_at timestamptz(3),
  add foreign key (org_id, department_id) references departments (org_id, id)
    deferrable initially deferred;
create index on memberships (org_id, department_id, status);
create index on memberships (org_id, search_name, user_id) where status = 'left';

alter table orgs add column logo_url text;
