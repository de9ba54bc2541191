create type conversation_kind as enum ('direct', 'group');
create type message_kind as enum ('text', 'image', 'file', 'notice', 'note', 'red_packet');
create type reaction_type as enum ('like', 'love', 'smile', 'sad', 'done', 'question');

create table conversations (
  -- A direct conversation's id derives from its org and two members, which makes the pair unique.
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references orgs on delete cascade,
  kind conversation_kind not null,
  title text,
  manager_id uuid,
  last_sequence_number integer not null default 0,
  revision integer not null default 0,
  last_message_at timestamptz(3) not null,
  unique (org_id, id),
  foreign key (org_id, manager_id) references memberships on delete cascade
) with (fillfactor = 50);

create table participants (
  org_id uuid not null,
  conversation_id uuid not null,
  user_id uuid not null,
  -- The first message that this participant may read.
  first_sequence_number integer not null,
  last_read_sequence_number integer not null,
  last_read_at timestamptz(3),
  is_pinned boolean not null default false,
  is_muted boolean not null default false,
  primary key (conversation_id, user_id),
  foreign key (org_id, conversation_id) references conversations (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on participants (user_id, org_id);

create table messages (
  id uuid primary key,
  org_id uuid not null,
  conversation_id uuid not null,
  sender_id uuid not null,
  client_id text not null,
  sequence_number integer not null,
  revision integer not null,
  kind message_kind not null,
  text text not null check (length(text) <= 5000),
  attachment jsonb,
  card jsonb,
  quote_id uuid,
  mention_ids uuid[] not null,
  sent_at timestamptz(3) not null,
  edited_at timestamptz(3),
  is_recalled boolean not null default false,
  unique (sender_id, client_id),
  unique (conversation_id, sequence_number),
  unique (conversation_id, revision),
  foreign key (org_id, conversation_id) references conversations (org_id, id) on delete cascade,
  foreign key (org_id, sender_id) references memberships on delete cascade
);

create index on messages (conversation_id, kind, sequence_number) where attachment is not null;

create table message_reactions (
  message_id uuid not null references messages on delete cascade,
  type reaction_type not null,
  user_id uuid not null references users,
  primary key (message_id, type, user_id)
);
