create table circle_posts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  author_id uuid not null,
  text text not null check (length(text) <= 2000),
  image_urls text[] not null check (cardinality(image_urls) <= 9),
  created_at timestamptz(3) not null,
  check (text <> '' or cardinality(image_urls) > 0),
  unique (org_id, id),
  foreign key (org_id, author_id) references memberships on delete cascade
);
create index on circle_posts (org_id, created_at, id);

create table circle_likes (
  org_id uuid not null,
  post_id uuid not null,
  user_id uuid not null,
  created_at timestamptz(3) not null,
  primary key (post_id, user_id),
  foreign key (org_id, post_id) references circle_posts (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on circle_likes (post_id, created_at, user_id);

create table circle_comments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  post_id uuid not null,
  author_id uuid not null,
  text text not null check (length(text) between 1 and 500),
  created_at timestamptz(3) not null,
  foreign key (org_id, post_id) references circle_posts (org_id, id) on delete cascade,
  foreign key (org_id, author_id) references memberships on delete cascade
);
create index on circle_comments (post_id, created_at, id);

create table circle_reports (
  org_id uuid not null,
  post_id uuid not null,
  reporter_id uuid not null,
  primary key (post_id, reporter_id),
  foreign key (org_id, post_id) references circle_posts (org_id, id) on delete cascade,
  foreign key (org_id, reporter_id) references memberships on delete cascade
);
