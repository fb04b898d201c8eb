create table reviews (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  stars integer not null check (stars between 1 and 5),
  comment text not null,
  reply text,
  hidden boolean not null default false,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (user_id, venue_id)
);
create index on reviews (venue_id, created_at, id) include (stars) where not hidden;

-- Adding differences keeps the rating right under concurrent writes, whatever changed the review.
create function keep_rating() returns trigger language plpgsql as $$
declare
  stars_before integer := case when old.hidden is false then old.stars else 0 end;
  stars_after integer := case when new.hidden is false then new.stars else 0 end;
begin
  update venues
  set rating_sum = rating_sum + stars_after - stars_before,
      rating_count = rating_count + (stars_after > 0)::int - (stars_before > 0)::int
  where id = coalesce(new.venue_id, old.venue_id) and stars_after <> stars_before;
  return null;
end
$$;
create trigger keep_rating after insert or update or delete on reviews
  for each row execute function keep_rating();

create table blocks (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  unique (user_id, author_id)
);
create index on blocks (author_id);

create table reports (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  target text not null check (target in ('review', 'venue', 'event')),
  target_id uuid not null,
  reason text not null,
  details text not null,
  resolved_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on reports (user_id);
create unique index on reports (target_id, user_id) where resolved_at is null;
