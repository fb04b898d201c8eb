create table events (
  id uuid primary key default new_id(),
  venue_id uuid not null references venues,
  name text not null,
  description text not null default '',
  poster_id uuid references photos on delete set null,
  starts_at timestamptz(3) not null,
  date date not null, -- the service day
  lineup text[] not null,
  price_tiers jsonb not null,
  capacity integer,
  confirmed_count integer not null default 0 check (confirmed_count >= 0),
  has_own_address boolean not null default false,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  cancelled_at timestamptz(3),
  cancel_reason text,
  reminded boolean not null default false,
  qr_secret text not null default gen_random_uuid()::text || gen_random_uuid()::text,
  created_at timestamptz(3) not null,
  check (confirmed_count <= capacity)
);
create index on events (date, lat, lng, starts_at) include (id, venue_id) where cancelled_at is null;
create index on events (venue_id, starts_at, id);
create index on events (starts_at) where not reminded;
create index on events (poster_id) where poster_id is not null;

create table rsvps (
  id uuid primary key default new_id(),
  event_id uuid not null references events,
  user_id uuid not null references users,
  full_name text,
  phone text,
  arrived_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (event_id, user_id)
);
create index on rsvps (user_id);
