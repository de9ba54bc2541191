create type red_packet_mode as enum ('random', 'even');

create table red_packets (
  id uuid primary key,
  org_id uuid not null,
  conversation_id uuid not null,
  -- The sequence number of the chat card. Whoever can read the card can read the packet.
  sequence_number integer not null,
  sender_id uuid not null,
  total_cents bigint not null,
  count integer not null check (count between 1 and 100),
  mode red_packet_mode not null,
  greeting text not null,
  -- Claims take the shares in order. Each claim is a ledger entry of kind packet_claimed.
  shares bigint[] not null check (cardinality(shares) = count and 0 < all (shares)),
  claimed_count integer not null default 0 check (claimed_count between 0 and count),
  is_refunded boolean not null default false,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  unique (org_id, id),
  foreign key (org_id, conversation_id) references conversations (org_id, id) on delete cascade,
  foreign key (org_id, sender_id) references memberships on delete cascade
);
create index on red_packets (conversation_id, expires_at);
create index on red_packets (org_id, sender_id);
create index on red_packets (expires_at, id) where claimed_count < count and not is_refunded;

alter table ledger_entries
  add column red_packet_id uuid,
  add check (
    (kind in ('packet_sent', 'packet_claimed', 'packet_refund')) = (red_packet_id is not null)
  ),
  add foreign key (org_id, red_packet_id) references red_packets (org_id, id) on delete cascade;

-- A packet has one claim per user, and one refund.
create unique index on ledger_entries (red_packet_id, kind, user_id) where red_packet_id is not null;
