create type recurrence_frequency as enum ('daily', 'weekly', 'monthly');
create type event_response as enum ('pending', 'accepted', 'declined');

create table rooms (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  name text not null,
  capacity integer not null check (capacity > 0),
  unique (org_id, id),
  unique (org_id, name)
);

create table event_series (
  id uuid primary key,
  org_id uuid not null references orgs on delete cascade,
  frequency recurrence_frequency not null,
  until date not null,
  unique (org_id, id)
);

-- One row per occurrence.
create table events (
  id uuid primary key,
  org_id uuid not null,
  owner_id uuid not null,
  title text not null,
  location text,
  room_id uuid,
  remind_minutes integer check (remind_minutes >= 0),
  time_zone text not null,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  -- The inclusive dates of an all-day event, whose start_at and end_at are midnights in time_zone.
  start_date date,
  end_date date,
  series_id uuid,
  occurrence_index integer not null default 0,
  check (end_at > start_at),
  check ((start_date is null) = (end_date is null) and end_date >= start_date),
  unique (org_id, id, start_at, end_at),
  unique (series_id, occurrence_index),
  foreign key (org_id, owner_id) references memberships on delete cascade,
  foreign key (org_id, series_id) references event_series (org_id, id) on delete cascade,
  -- Deferred, so that deleting an org can cascade to rooms before events.
  foreign key (org_id, room_id) references rooms (org_id, id) deferrable initially deferred,
  -- Deferrable, so that it is checked after a statement that moves a whole series, not per row.
  constraint events_room_overlap
    exclude using gist (tstzrange(start_at, end_at) with &&, room_id with =, org_id with =)
    where (room_id is not null) deferrable
);
create index on events (org_id, owner_id, end_at);
create index on events (room_id, end_at) where room_id is not null;

-- The owner and the attendees.
create table event_participants (
  org_id uuid not null,
  event_id uuid not null,
  user_id uuid not null,
  response event_response not null,
  -- Kept equal to the event's by the foreign key, so that one index orders a person's calendar.
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  primary key (event_id, user_id),
  foreign key (org_id, event_id, start_at, end_at) references events (org_id, id, start_at, end_at)
    on update cascade on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on event_participants (org_id, user_id, start_at, event_id, end_at);
