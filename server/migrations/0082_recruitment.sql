create type candidate_stage as enum ('applied', 'screening', 'interview', 'offer', 'hired', 'rejected');

create table job_openings (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  title text not null,
  headcount integer not null check (headcount > 0),
  open boolean not null default true,
  created_at timestamptz(3) not null,
  unique (org_id, id)
);
create index on job_openings (org_id, open, created_at, id);

create table candidates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  opening_id uuid not null,
  name text not null,
  search_name text not null generated always as (normalize_search_text(name)) stored,
  phone text,
  resume jsonb,
  stage candidate_stage not null default 'applied',
  rating integer check (rating between 1 and 5),
  notes text not null default '',
  stage_changed_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  foreign key (org_id, opening_id) references job_openings (org_id, id) on delete cascade
);
create index on candidates (org_id, created_at, id);
create index on candidates (opening_id, created_at, id);
create index on candidates (opening_id, stage);
