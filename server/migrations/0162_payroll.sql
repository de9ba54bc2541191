create table salary_slips (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  month text not null check (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
  gross_cents bigint not null,
  deductions_cents bigint not null check (deductions_cents between 0 and gross_cents),
  net_cents bigint not null generated always as (gross_cents - deductions_cents) stored,
  -- Arrays of { label, amountCents }. Each is empty or sums to its total.
  gross_items jsonb not null,
  deduction_items jsonb not null,
  -- Null while the slip is a draft.
  published_at timestamptz(3),
  corrected_at timestamptz(3),
  unique (org_id, month, user_id),
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on salary_slips (org_id, user_id, month);

alter table ledger_entries
  add column salary_month text,
  add column is_adjustment boolean not null default false,
  add check ((kind = 'salary') = (salary_month is not null)),
  add foreign key (org_id, salary_month, user_id) references salary_slips (org_id, month, user_id)
    on delete cascade;

-- A slip is paid once. Each correction adds an adjustment.
create unique index on ledger_entries (org_id, salary_month, user_id)
  where kind = 'salary' and not is_adjustment;
