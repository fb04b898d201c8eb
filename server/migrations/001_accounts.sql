-- Version 7 UUIDs: they sort in order of creation, so indexes grow at one end and ties break sensibly.
create function new_id() returns uuid language sql volatile as $$
  select (
    overlay(lpad(to_hex((extract(epoch from clock_timestamp()) * 4096000)::bigint), 15, '0') placing '7' from 13 for 0)
    || right(replace(gen_random_uuid()::text, '-', ''), 16)
  )::uuid
$$;

create table users (
  id uuid primary key default new_id(),
  auth_subject text not null unique, -- the e-mail address, in lower case
  display_name text not null default '',
  full_name text,
  phone text,
  language text not null default 'pt-BR',
  mail_enabled boolean not null default true,
  points integer not null default 0 check (points >= 0),
  active_address_id uuid,
  terms_accepted_at timestamptz(3),
  suspended_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null
);
create index on sessions (user_id);

-- The code itself is derived from the nonce and APP_SECRET, so the database never holds it.
create table sign_in_codes (
  id uuid primary key default new_id(),
  email text not null,
  nonce uuid not null default gen_random_uuid(),
  language text not null,
  wrong_tries integer not null default 0,
  created_at timestamptz(3) not null
);
create index on sign_in_codes (email, created_at);
create index on sign_in_codes (created_at);

create table addresses (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  label text not null,
  cep text,
  street text not null,
  number text not null default '',
  district text not null default '',
  city text not null,
  state text not null,
  lat double precision,
  lng double precision,
  precision text,
  check ((lat is null) = (lng is null))
);
create index on addresses (user_id);
alter table users add foreign key (active_address_id) references addresses on delete set null;
create index on users (active_address_id) where active_address_id is not null;

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key_hash text not null,
  request_hash text not null,
  sealed_answer text not null,
  created_at timestamptz(3) not null,
  primary key (user_id, key_hash)
);
create index on idempotency_keys (created_at);

-- Unlogged: a crash may forget these counts, and in return counting writes no WAL.
create unlogged table rate_windows (
  key text primary key,
  ends_at timestamptz(3) not null,
  spent integer not null
);
