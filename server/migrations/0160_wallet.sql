create type ledger_entry_kind as enum (
  'collect', 'pay', 'packet_sent', 'packet_claimed', 'packet_refund', 'salary'
);
create type ledger_entry_state as enum ('pending', 'confirmed', 'declined', 'cancelled');
create type ledger_direction as enum ('in', 'out');

create table collections (
  id uuid primary key,
  org_id uuid not null,
  collector_id uuid not null,
  memo text not null,
  created_at timestamptz(3) not null,
  reminded_at timestamptz(3),
  unique (org_id, id),
  foreign key (org_id, collector_id) references memberships on delete cascade
);
create index on collections (org_id, collector_id, created_at, id);

create table ledger_entries (
  id uuid primary key,
  -- Orders entries that have the same `at`.
  position bigint not null generated always as identity,
  org_id uuid not null,
  user_id uuid not null,
  kind ledger_entry_kind not null,
  direction ledger_direction not null,
  amount_cents bigint not null check (amount_cents > 0),
  counterparty_id uuid,
  memo text not null,
  at timestamptz(3) not null,
  state ledger_entry_state not null,
  -- When a transfer was confirmed, declined or cancelled.
  closed_at timestamptz(3),
  -- A transfer is one entry per party. Both hold the id of the initiator's entry here.
  transfer_id uuid,
  -- Set on the collector's entries only.
  collection_id uuid,
  unique (transfer_id, direction),
  check ((kind in ('collect', 'pay')) = (transfer_id is not null)),
  check (transfer_id is not null or state = 'confirmed'),
  check (transfer_id is null or (counterparty_id is not null and counterparty_id <> user_id)),
  foreign key (org_id, user_id) references memberships on delete cascade,
  foreign key (org_id, counterparty_id) references memberships on delete cascade,
  foreign key (org_id, collection_id) references collections (org_id, id) on delete cascade
);
create index on ledger_entries (org_id, user_id, at, position);
create index on ledger_entries (org_id, user_id, kind, at, position);
create index on ledger_entries (org_id, user_id, state, at, position) where state <> 'confirmed';
-- The balance and the monthly totals are index-only scans of this index.
create index on ledger_entries (org_id, user_id, at) include (kind, direction, amount_cents)
  where state = 'confirmed';
create index on ledger_entries (org_id, counterparty_id);
create index on ledger_entries (collection_id) where collection_id is not null;

create function reject_ledger_entry_update() returns trigger language plpgsql as $$
begin
  raise exception 'Ledger entry % has state "%" and cannot change', old.id, old.state;
end
$$;

create trigger reject_closed_entry_update before update on ledger_entries
  for each row when (old.state <> 'pending') execute function reject_ledger_entry_update();
