create table reservations (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  venue_id uuid not null references venues,
  source text not null default 'app' check (source in ('app', 'phone', 'walk_in')),
  date date not null, -- the service day
  slot text not null,
  starts_at timestamptz(3) not null,
  party_size integer not null check (party_size > 0),
  note text not null default '',
  full_name text,
  phone text,
  status text not null check (status in ('pending', 'approved', 'declined', 'cancelled', 'expired')),
  reason text,
  cancelled_by text check (cancelled_by in ('guest', 'venue')),
  attendance text check (attendance in ('arrived', 'no_show')),
  answered_at timestamptz(3),
  -- When to remind the venue of a pending one, or the guest of an approved one. Null once sent.
  remind_at timestamptz(3),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  check ((status = 'cancelled') = (cancelled_by is not null))
);
create unique index reservations_one_a_day on reservations (user_id, venue_id, date)
  where status in ('pending', 'approved');
create index on reservations (user_id, starts_at, id);
create index on reservations (venue_id, date);
create index on reservations (venue_id, starts_at, id);
create index on reservations (venue_id, starts_at, id) where status = 'pending';
create index on reservations (starts_at) where status = 'pending';
create index on reservations (remind_at) where remind_at is not null;

-- One row per slot in use. `booked` counts its pending and approved reservations.
create table slot_loads (
  venue_id uuid not null references venues,
  date date not null,
  slot text not null,
  booked integer not null default 0 check (booked >= 0),
  closed boolean not null default false,
  primary key (venue_id, date, slot)
);

create table waitlist_entries (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  event_id uuid references events,
  date date,
  slot text,
  party_size integer,
  starts_at timestamptz(3), -- the slot's; an event's may move, so it is read from the event
  created_at timestamptz(3) not null,
  check ((event_id is null) = (date is not null and slot is not null and party_size is not null)),
  unique (event_id, user_id),
  unique (venue_id, date, slot, user_id)
);
create index on waitlist_entries (user_id);
create index on waitlist_entries (starts_at);
