create type approval_state as enum ('pending', 'approved', 'rejected', 'withdrawn');
create type approval_action_type as enum ('approve', 'reject', 'withdraw', 'reassign', 'escalate');
create type approval_template_kind as enum ('leave', 'correction');

create table approval_templates (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  org_id uuid not null references orgs on delete cascade,
  name text not null,
  fields jsonb not null,
  -- Each step is a user id or 'department_head'.
  approver_chain text[] not null check (cardinality(approver_chain) > 0),
  -- Null unless the template is built in.
  kind approval_template_kind,
  is_archived boolean not null default false,
  -- Set by the first submission.
  is_used boolean not null default false,
  unique (org_id, id),
  unique (org_id, kind)
);
create index on approval_templates (org_id, is_archived, position);

create table approval_requests (
  id uuid primary key,
  org_id uuid not null,
  template_id uuid not null,
  requester_id uuid not null,
  -- These four columns are copied from the template at submission.
  template_name text not null,
  template_kind approval_template_kind,
  fields jsonb not null,
  approver_chain uuid[] not null,
  field_values jsonb not null,
  -- The number of approvals so far, which is also the zero-based index of the current approver.
  step integer not null default 0,
  state approval_state not null default 'pending',
  current_approver_id uuid generated always as (
    case when state = 'pending' then approver_chain[step + 1] end
  ) stored,
  created_at timestamptz(3) not null,
  unique (org_id, id),
  check (step between 0 and cardinality(approver_chain)),
  check ((state = 'approved') = (step = cardinality(approver_chain))),
  check (state <> 'withdrawn' or step = 0),
  foreign key (org_id, template_id) references approval_templates (org_id, id)
    deferrable initially deferred,
  foreign key (org_id, requester_id) references memberships on delete cascade
);
create index on approval_requests (org_id, created_at, id);
create index on approval_requests (org_id, requester_id, created_at, id);
create index on approval_requests (org_id, current_approver_id, created_at, id)
  where current_approver_id is not null;
create index on approval_requests using gin (approver_chain) with (fastupdate = off);
create index on approval_requests (template_id);

create table approval_actions (
  id bigint primary key generated always as identity,
  org_id uuid not null,
  request_id uuid not null,
  -- For 'escalate', the approver who left.
  user_id uuid not null,
  action approval_action_type not null,
  comment text not null default '',
  new_approver_id uuid,
  at timestamptz(3) not null,
  check ((action in ('reassign', 'escalate')) = (new_approver_id is not null)),
  foreign key (org_id, request_id) references approval_requests (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade,
  foreign key (org_id, new_approver_id) references memberships on delete cascade
);
create index on approval_actions (request_id, id);
create index on approval_actions (org_id, user_id, at, id);
