create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  actor_id uuid not null,
  category text not null check (
    category in ('organization', 'membership', 'approvals', 'attendance', 'payroll', 'website', 'export')
  ),
  action text not null,
  record_id uuid,
  -- Maps each language to one sentence about the change.
  summary jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (org_id, actor_id) references memberships on delete cascade
);
create index on audit_entries (org_id, created_at, id);
create index on audit_entries (org_id, category, created_at, id);
create index on audit_entries (org_id, actor_id, created_at, id);

create function reject_audit_entry_update() returns trigger
language plpgsql as $$
begin
  raise exception 'Audit entry % is immutable', old.id;
end;
$$;
create trigger audit_entries_are_immutable before update on audit_entries
  for each row execute function reject_audit_entry_update();
