create type equipment_status as enum ('available', 'issued', 'repair', 'retired');

create table equipment_items (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  name text not null,
  tag_number text,
  category text,
  photo_url text,
  status equipment_status not null default 'available',
  holder_id uuid,
  search_text text not null generated always as (
    normalize_search_text(name || ' ' || coalesce(tag_number, '') || ' ' || coalesce(category, ''))
  ) stored,
  unique (org_id, id),
  unique (org_id, tag_number),
  check ((status = 'issued') = (holder_id is not null)),
  foreign key (org_id, holder_id) references memberships on delete cascade
);
create index on equipment_items (org_id, search_text, id);
create index on equipment_items (org_id, holder_id);

-- One row per change of an item's status or holder, with the values after it.
create table equipment_events (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  org_id uuid not null,
  item_id uuid not null,
  status equipment_status not null,
  holder_id uuid,
  actor_id uuid not null,
  at timestamptz(3) not null,
  foreign key (org_id, item_id) references equipment_items (org_id, id) on delete cascade,
  foreign key (org_id, holder_id) references memberships on delete cascade,
  foreign key (org_id, actor_id) references memberships on delete cascade
);
create index on equipment_events (org_id, item_id, position);
