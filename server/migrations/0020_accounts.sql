create type language as enum ('en', 'zh');
create type device_platform as enum ('ios', 'android', 'other');

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Empty until the user has entered a name after the first sign-in.
  display_name text not null default '',
  email text unique,
  phone text unique,
  avatar_url text,
  language language not null default 'en',
  created_at timestamptz(3) not null
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  name text not null,
  platform device_platform not null,
  push_token text unique,
  created_at timestamptz(3) not null,
  last_seen_at timestamptz(3) not null
);
create index on devices (user_id);
create index on devices (user_id) where push_token is not null;

create table sign_in_challenges (
  identifier text primary key,
  -- Null once the code has been used or the identifier has been locked.
  code_hash text,
  expires_at timestamptz(3) not null,
  failure_count integer not null default 0,
  locked_until timestamptz(3)
);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  created_at timestamptz(3) not null,
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
