-- What `postcodes import` has read. All four tables may be empty: the bundled layer then answers.
-- A CEP is kept as a number, and a municipality as its IBGE code.
-- Where two files disagree, the row of higher `authority` stays, so their order does not matter.

create table postcodes (
  cep integer primary key,
  municipality integer, -- null where the file names a place that is not one: the ranges then say
  authority integer not null,
  street text not null,
  district text not null,
  street_key text collate "C" not null
);
create index postcodes_by_street on postcodes (municipality, street_key);

create table postcode_points (
  cep integer primary key,
  municipality integer not null,
  lat double precision not null,
  lng double precision not null,
  authority integer not null,
  -- Many CEPs share this point, so it stands for "somewhere in town".
  placeholder boolean not null default false,
  district_key text collate "C" not null
);
create index postcode_points_in_order on postcode_points (municipality, cep) where not placeholder;
create index postcode_points_by_district on postcode_points (municipality, district_key)
  where not placeholder;

create table postcode_ranges (
  cep_from integer not null,
  cep_to integer not null check (cep_to >= cep_from),
  municipality integer not null,
  primary key (cep_from, cep_to)
);
create index postcode_ranges_by_span on postcode_ranges using gist (int4range(cep_from, cep_to, '[]'));

create table municipalities (
  code integer primary key,
  name text not null,
  name_key text collate "C" not null,
  state text not null,
  lat double precision not null,
  lng double precision not null
);
create index municipalities_by_name on municipalities (name_key);
