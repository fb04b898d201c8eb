create table photos (
  id uuid primary key default gen_random_uuid(),
  uploader_id uuid not null references users on delete cascade,
  "full" bytea not null,
  card bytea not null,
  thumb bytea not null,
  check_use_at timestamptz(3), -- when to see whether anything still shows it
  created_at timestamptz(3) not null
);
create index on photos (uploader_id);
create index on photos (check_use_at);

create table venues (
  id uuid primary key default new_id(),
  manager_id uuid references users on delete set null,
  name text not null,
  search_name text not null, -- the name without case or accents
  category text not null,
  description text not null default '',
  photo_ids uuid[] not null default '{}',
  cep text,
  street text not null,
  number text not null default '',
  district text not null default '',
  city text not null,
  state text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  precision text not null default 'device', -- 'device' once the door itself is marked
  phone text,
  time_zone text not null,
  hours jsonb not null default '{}',
  closed_dates text[] not null default '{}',
  slots text[] not null,
  slot_capacity integer not null check (slot_capacity > 0),
  max_party integer not null check (max_party > 0),
  auto_approve_up_to integer,
  crowd text not null default 'normal' check (crowd in ('low', 'normal', 'high')),
  crowd_updated_at timestamptz(3),
  rating_sum integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  rating_avg double precision not null generated always as (rating_sum::float8 / greatest(rating_count, 1)) stored,
  published boolean not null default false,
  suspended_at timestamptz(3),
  listed boolean not null generated always as (published and suspended_at is null) stored,
  qr_secret text not null default gen_random_uuid()::text || gen_random_uuid()::text,
  created_at timestamptz(3) not null
);
create index on venues (manager_id);

-- Hosts are kept by address, so that an invitation works before its account exists.
create table staff (
  id uuid primary key default new_id(),
  venue_id uuid not null references venues,
  email text not null,
  name text not null default '',
  created_at timestamptz(3) not null,
  unique (venue_id, email)
);
create index on staff (email);

create view venue_roles as
  select id as venue_id, manager_id as user_id, 'owner' as role from venues where manager_id is not null
  union all
  select staff.venue_id, users.id, 'host' from staff join users on users.auth_subject = staff.email;

create table menu_sections (
  id uuid primary key default new_id(),
  venue_id uuid not null references venues,
  name text not null,
  "order" integer not null
);
create index on menu_sections (venue_id);

create table menu_items (
  id uuid primary key default new_id(),
  section_id uuid not null references menu_sections on delete cascade,
  name text not null,
  description text not null default '',
  price_cents integer not null check (price_cents >= 0),
  photo_id uuid references photos on delete set null,
  sold_out boolean not null default false,
  "order" integer not null
);
create index on menu_items (section_id);
create index on menu_items (photo_id) where photo_id is not null;

create table crowd_reports (
  venue_id uuid not null references venues,
  at timestamptz(3) not null,
  crowd text not null,
  primary key (venue_id, at)
);

create table notifications (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('reservation', 'event', 'reward')),
  topic text not null, -- what happened, such as 'approved'
  ref_id uuid not null,
  title text not null,
  body text not null,
  link text not null,
  read boolean not null default false,
  created_at timestamptz(3) not null
);
create index on notifications (user_id, created_at, id);
create index on notifications (user_id) where not read;
