-- The payer's entry of the latest payment. A declined or cancelled payment can be replaced.
alter table approval_requests add column payment_id uuid references ledger_entries on delete set null;
create unique index on approval_requests (payment_id) where payment_id is not null;
