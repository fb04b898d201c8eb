create extension if not exists btree_gist;

-- What a list shows of a venue, in the order that modules/discover/card.ts reads it.
create function venue_card(venue venues) returns json language sql stable as $$
  select json_build_array(
    venue.id, venue.name, venue.category, venue.district, venue.lat, venue.lng, venue.crowd,
    (extract(epoch from venue.crowd_updated_at) * 1000)::bigint,
    venue.rating_avg, venue.rating_count, venue.photo_ids[1], venue.time_zone
  )
$$;

-- From the first cell to the last that is set on any day of a week.
create function day_span(week bit(672)) returns int4range language plpgsql immutable as $$
declare
  cells constant text := (select bit_or((week << 96 * day)::bit(96)) from generate_series(0, 6) as day);
begin
  return int4range(greatest(strpos(cells, '1') - 1, 0), length(rtrim(cells, '0')));
end
$$;

-- 'bar' becomes '0b0a0r0', whose trigrams are its letters and pairs of letters, so that even a search
-- for one letter has some. Digits stand in for the characters that pg_trgm would pass over.
create function spell_out(words text) returns text language sql immutable
  return regexp_replace(replace(regexp_replace(words, '[^a-z0-9 ]', '2', 'g'), ' ', '1'), '', '0', 'g');

drop index listings_by_place, listings_by_place_slim, listings_by_name, listings_category_idx,
  listings_crowd_crowd_updated_at_idx;
drop function box_around;

alter table listings add column card json;
update listings set card = venue_card(venues) from venues where venues.id = listings.id;
alter table listings
  alter column card set not null,
  -- On a Mercator map, in degrees of the equator.
  add column spot point not null generated always as (point(place[0], degrees(asinh(tan(radians(place[1])))))) stored,
  add column spelling text not null generated always as (spell_out(search_name)) stored,
  add column open_span int4range not null generated always as (day_span(open_cells)) stored,
  add column table_span int4range not null generated always as (day_span(table_cells)) stored;

-- A walk outwards passes over what these columns rule out, without reading those rows.
create index listings_by_spot on listings using gist (
  spot, spelling gist_trgm_ops (siglen = 128), category gist_trgm_ops (siglen = 24),
  max_party, open_span, table_span, time_zone, crowd_updated_at
);

create function fill_card() returns trigger language plpgsql as $$
begin
  new.card := (select venue_card(venues) from venues where id = new.id);
  return new;
end
$$;
create trigger fill_card before insert on listings for each row execute function fill_card();

-- Any change rewrites the listing in the same transaction, so a card is never behind its venue.
drop trigger keep_listing on venues;
create trigger keep_listing after insert or update on venues for each row execute function keep_listing();
