create type employment_type as enum ('full', 'part', 'intern');

-- Every member is on the roster, so an employee is a membership with these columns.
alter table memberships
  -- Null means the date of joined_at in the org's time zone.
  add column hire_date date,
  add column employment_type employment_type not null default 'full',
  add column is_on_probation boolean not null default false;
