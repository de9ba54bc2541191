create type calendar_exception_type as enum ('holiday', 'workday');
create type check_in_kind as enum ('in', 'out');
create type check_in_result as enum ('normal', 'late', 'early', 'outside');
create type leave_portion as enum ('full', 'morning', 'afternoon');

create table attendance_rules (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  org_id uuid not null references orgs on delete cascade,
  name text not null,
  is_default boolean not null,
  -- HH:mm in the org's time zone. An end_time before start_time is on the next day.
  start_time text not null,
  end_time text not null check (end_time <> start_time),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  radius_m integer not null check (radius_m between 50 and 2000),
  working_weekdays integer[] not null check (working_weekdays <@ '{1,2,3,4,5,6,7}'),
  created_at timestamptz(3) not null,
  unique (org_id, id)
);
create unique index on attendance_rules (org_id) where is_default;

create table attendance_rule_departments (
  org_id uuid not null,
  department_id uuid not null,
  rule_id uuid not null,
  primary key (org_id, department_id),
  foreign key (org_id, department_id) references departments (org_id, id) on delete cascade,
  foreign key (org_id, rule_id) references attendance_rules (org_id, id) on delete cascade
);
create index on attendance_rule_departments (rule_id);

create table calendar_exceptions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  date date not null,
  type calendar_exception_type not null,
  name text not null,
  unique (org_id, date)
);

-- A range of work dates in which the rules, departments, memberships and time zone did not change.
-- The open period follows the current data. A closed one has its own copy.
create table attendance_periods (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  -- Both are inclusive. The first period has no start_date, and the open one has no end_date.
  start_date date,
  end_date date,
  time_zone text,
  rules jsonb,
  unique (org_id, id),
  check (num_nulls(end_date, time_zone, rules) in (0, 3)),
  exclude using gist (org_id with =, daterange(start_date, end_date, '[]') with &&)
);
create unique index on attendance_periods (org_id) where end_date is null;

-- Each member's rule and department in a closed period.
create table attendance_assignments (
  org_id uuid not null,
  user_id uuid not null,
  period_id uuid not null,
  -- Neither has a foreign key, because the row outlives the rule and the department.
  rule_id uuid not null,
  department_id uuid,
  -- The member is not expected at a shift that lies outside these times.
  expected_from timestamptz(3) not null,
  expected_until timestamptz(3),
  primary key (org_id, user_id, period_id),
  foreign key (org_id, user_id) references memberships on delete cascade,
  foreign key (org_id, period_id) references attendance_periods (org_id, id) on delete cascade
);
create index on attendance_assignments (period_id);

create table check_ins (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  work_date date not null,
  kind check_in_kind not null,
  at timestamptz(3) not null,
  -- HH:mm:ss of `at` in the org's time zone.
  local_time text not null,
  received_at timestamptz(3) not null check (received_at >= at),
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m integer,
  -- radius_m and the shift are copied from the rule, so that a later edit leaves `result` valid.
  radius_m integer not null,
  shift_start_at timestamptz(3) not null,
  shift_end_at timestamptz(3) not null,
  -- The start, middle or end of the shift, depending on kind and leave. Null on a full day's leave.
  due_at timestamptz(3),
  result check_in_result not null,
  field boolean not null,
  note text,
  is_offline boolean not null default false,
  is_mocked boolean not null default false,
  accepted_by_id uuid,
  is_unverified boolean not null generated always as (
    (is_offline or is_mocked) and accepted_by_id is null
  ) stored,
  is_superseded boolean not null,
  -- The approved correction that created the row, which then has no position.
  request_id uuid,
  check (not field or note is not null),
  check (num_nulls(lat, lng, distance_m) = case when request_id is null then 0 else 3 end),
  foreign key (org_id, user_id) references memberships on delete cascade,
  foreign key (org_id, accepted_by_id) references memberships on delete cascade,
  foreign key (org_id, request_id) references approval_requests (org_id, id) on delete cascade
);
create unique index on check_ins (org_id, work_date, user_id, kind) where not is_superseded;
create index on check_ins (org_id, work_date, user_id) where is_superseded;
create index on check_ins (org_id, user_id, work_date);
create index on check_ins (org_id, work_date) where is_unverified and not is_superseded;
create index on check_ins (accepted_by_id) where accepted_by_id is not null;
create index on check_ins (request_id) where request_id is not null;

create table leave_days (
  org_id uuid not null,
  user_id uuid not null,
  date date not null,
  portion leave_portion not null,
  primary key (org_id, user_id, date),
  foreign key (org_id, user_id) references memberships on delete cascade
);

-- Each check-in is published to the admins, who must be found without reading every membership.
create index on memberships (org_id) where role = 'admin';
