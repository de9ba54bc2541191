create table customers (
  id uuid primary key,
  org_id uuid not null,
  owner_id uuid not null,
  name text not null check (name <> ''),
  company text,
  -- E.164, with ";ext=" before an extension, or the typed text when it cannot be parsed.
  phone text,
  -- Equal for all spellings of one number. Null when phone has no digit.
  phone_key text check (phone_key is null or phone is not null),
  email text,
  tags text[] not null,
  -- Truncated, since normalization can expand a name past the size limit of an index row.
  sort_name text not null generated always as (left(normalize_search_text(name), 200)) stored,
  search_text text not null generated always as (
    normalize_search_text(
      name || ' ' || coalesce(company, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')
    )
  ) stored,
  created_at timestamptz(3) not null,
  unique (org_id, id),
  unique (org_id, phone_key),
  foreign key (org_id, owner_id) references memberships on delete cascade
);
create index on customers (org_id, sort_name, id);
create index on customers (org_id, owner_id, sort_name, id);
create index on customers using gin (search_text gin_trgm_ops);
create index on customers using gin (phone_key gin_trgm_ops);
create index on customers using gin (tags);

-- Derived from customers.tags, so that listing an org's tags need not read every customer.
create table customer_tags (
  org_id uuid not null,
  customer_id uuid not null,
  tag text not null,
  primary key (customer_id, tag),
  foreign key (org_id, customer_id) references customers (org_id, id) on delete cascade
);
create index on customer_tags (org_id, tag);

create function copy_customer_tags() returns trigger language plpgsql as $$
begin
  delete from customer_tags where customer_id = new.id;
  insert into customer_tags select distinct new.org_id, new.id, unnest(new.tags);
  return null;
end
$$;

create trigger copy_inserted_tags after insert on customers
  for each row when (new.tags <> '{}') execute function copy_customer_tags();
create trigger copy_updated_tags after update on customers
  for each row when (new.tags <> old.tags) execute function copy_customer_tags();

create type customer_note_kind as enum ('call', 'visit', 'message', 'email', 'other');

-- The contact log.
create table customer_notes (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  org_id uuid not null,
  customer_id uuid not null,
  user_id uuid not null,
  kind customer_note_kind not null default 'other',
  text text not null check (text <> ''),
  at timestamptz(3) not null,
  foreign key (org_id, customer_id) references customers (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on customer_notes (org_id, customer_id, position);
create index on customer_notes (org_id, user_id);

-- An org with a row here limits its customer book to admins and customer_book_members.
create table limited_customer_books (
  org_id uuid primary key references orgs on delete cascade
);

create table customer_book_members (
  org_id uuid not null references limited_customer_books on delete cascade,
  user_id uuid not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references memberships on delete cascade
);
