create extension if not exists pg_trgm;

create table favourites (
  user_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  created_at timestamptz(3) not null,
  primary key (user_id, venue_id)
);
create index on favourites (user_id, created_at, venue_id);

-- Holds every position within a chord of the centre, with a metre to spare for rounding.
create function box_around(lat float8, lng float8, chord float8) returns box language plpgsql immutable strict as $$
declare
  north constant float8 := 2 * asind(chord / 2) + 1e-5;
  east constant float8 := case when abs(lat) + north < 89.99 then asind(sind(north) / cosd(lat)) else 360 end;
begin
  if abs(lng) + east > 180 then -- over a pole or the date line
    return box(point(-180, lat - north), point(180, lat + north));
  end if;
  return box(point(lng - east, lat - north), point(lng + east, lat + north));
end
$$;

-- What a search reads of each listed venue. Only the trigger below writes it.
create table listings (
  id uuid primary key references venues on delete cascade,
  place point not null, -- (lng, lat)
  max_party integer not null,
  category text not null,
  crowd text not null,
  crowd_updated_at timestamptz(3),
  search_name text not null,
  time_zone text not null,
  -- The week from Monday 05:00, as modules/discover/weekCells.ts numbers it. A clear bit rules the
  -- venue out; a set one only makes it a candidate for the contract's rules.
  open_cells bit(672) not null,
  table_cells bit(672) not null
) with (autovacuum_vacuum_scale_factor = 0.01); -- index-only scans need a recent vacuum

create index listings_by_place on listings using spgist (place)
  include (id, max_party, category, crowd, crowd_updated_at, search_name, time_zone, open_cells, table_cells);
-- A quarter of the size, and all that most searches read.
create index listings_by_place_slim on listings using spgist (place) include (id, category, search_name);
create index on listings (category);
create index on listings (crowd, crowd_updated_at);
create index listings_by_name on listings using gin (search_name gin_trgm_ops) with (gin_pending_list_limit = 256);

create function minute_of_service_day(clock text) returns integer language sql immutable
  return (left(clock, 2)::int * 60 + right(clock, 2)::int + 19 * 60) % 1440;

create function week_cell(minute integer) returns integer language sql immutable
  return minute / 30 + (minute + 29) / 30;

create function keep_listing() returns trigger language plpgsql as $$
declare
  never constant bit(672) := 0::bit(672);
  open_cells bit(672); -- null when no hours are stated
  slot_cells bit(672);
begin
  delete from listings where id = new.id;
  if not new.listed then
    return null;
  end if;

  -- The second shift carries Sunday night round to Monday morning.
  select bit_or((run >> week_cell(opens)) | (run << (672 - week_cell(opens)))) into open_cells
  from unnest('{mon,tue,wed,thu,fri,sat,sun}'::text[]) with ordinality as days (weekday, number),
    jsonb_array_elements(new.hours -> weekday) as span,
    lateral (select (number::int - 1) * 1440 + minute_of_service_day(span ->> 'opens') as opens offset 0) as opening,
    lateral (select opens + (minute_of_service_day(span ->> 'closes') - 1 - opens + 7 * 1440) % 1440 as last_minute offset 0) as closing,
    lateral (select (~never) << (671 - week_cell(last_minute) + week_cell(opens)) as run) as cells;

  select repeat(bit_or(B'1'::bit(96) >> week_cell(minute_of_service_day(slot)))::text, 7)::bit(672) into slot_cells
  from unnest(new.slots) as slot;

  insert into listings values (
    new.id, point(round(new.lng::numeric, 12), round(new.lat::numeric, 12)), -- so that no square underflows
    new.max_party, new.category, new.crowd, new.crowd_updated_at, new.search_name, new.time_zone,
    coalesce(open_cells, never), coalesce(slot_cells & open_cells, slot_cells, never)
  );
  return null;
end
$$;
create trigger keep_listing
  after insert or update of
    published, suspended_at, lat, lng, max_party, category, crowd, crowd_updated_at, search_name, time_zone, hours, slots
  on venues for each row execute function keep_listing();

-- Lists the venues that were there before the trigger.
update venues set published = true where published;
