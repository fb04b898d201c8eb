create table favourites (
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  created_at timestamptz(3) not null,
  primary key (user_id, venue_id)
);
