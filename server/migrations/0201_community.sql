alter type notification_category add value 'community';

create table community_posts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  author_name text not null check (length(author_name) between 1 and 200),
  text text not null check (length(text) between 1 and 2000),
  hidden boolean not null,
  awaits_review boolean not null,
  created_at timestamptz(3) not null,
  check (hidden or not awaits_review)
);
create index on community_posts (org_id, created_at, id);
create index on community_posts (org_id, hidden, awaits_review, created_at, id);

create table community_read_marks (
  org_id uuid not null,
  user_id uuid not null,
  last_read_at timestamptz(3) not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references memberships on delete cascade
);
