-- A person on an imported roster who has not joined. The row references no account, so it cannot
-- tell an admin whether one exists.
create table invitations (
  id uuid primary key,
  org_id uuid not null references orgs on delete cascade,
  name text not null check (name <> ''),
  email text,
  phone text,
  department_id uuid,
  position text,
  -- Null means the date on which the person joins.
  hire_date date,
  employment_type employment_type not null,
  is_on_probation boolean not null,
  -- Truncated, since normalization can expand a name past the size limit of an index row.
  search_name text not null generated always as (left(normalize_search_text(name), 200)) stored,
  created_at timestamptz(3) not null,
  -- Hides the invitation from its recipient. Admins never see it.
  declined_at timestamptz(3),
  check (email is not null or phone is not null),
  unique (email, org_id),
  unique (phone, org_id),
  foreign key (org_id, department_id) references departments (org_id, id)
    deferrable initially deferred
);
create index on invitations (org_id, search_name, id);
create index on invitations (org_id, department_id);
