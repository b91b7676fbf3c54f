create extension if not exists cube;
create extension if not exists unaccent;

-- Haversine distance; the same formula and radius as computeDistanceKm in the contract.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
  immutable parallel safe
  return 2 * 6371.0088::float8 * asin(sqrt(least(1,
    sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
  )));

-- A position as x, y and z in km. Straight-line distances between these points sort like distances on
-- the sphere, so one GiST index orders places by distance at the poles and across longitude 180 too.
create function build_earth_point(lat float8, lng float8) returns cube immutable parallel safe
  return cube(array[
    6371.0088::float8 * cos(radians(lat)) * cos(radians(lng)),
    6371.0088::float8 * cos(radians(lat)) * sin(radians(lng)),
    6371.0088::float8 * sin(radians(lat))
  ]);

create function normalize_postal_code(code text) returns text immutable parallel safe
  return lower(regexp_replace(code, '[^0-9A-Za-z]', '', 'g'));

create text search configuration place_name (copy = simple);
alter text search configuration place_name alter mapping for word, numword with unaccent, simple;

-- Punctuation both splits and joins, so that "oliva" and "loliva" each find "L'Oliva".
create function build_name_words(name text) returns tsvector immutable parallel safe
  return to_tsvector('place_name',
    regexp_replace(name, '[!-/:-@[-`{-~‘’ʼ´·]', ' ', 'g') || ' ' || regexp_replace(name, '[!-/:-@[-`{-~‘’ʼ´·]', '', 'g'));

create table places (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  name_words tsvector not null generated always as (build_name_words(name)) stored,
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  -- The id of the position's cell in BASE_GRID.
  cell integer not null,
  address text not null default '',
  postal_code text not null default '',
  city text not null default '',
  country text check (country ~ '^[A-Z]{2}$'),
  external_ref text unique,
  created_by uuid references users on delete set null,
  is_hidden boolean not null default false,
  dish_count integer not null default 0 check (dish_count >= 0),
  created_at timestamptz(3) not null default now()
);
create index on places (created_by);
create index on places (cell);
create index places_by_position on places using gist (build_earth_point(lat, lng));
-- Without fastupdate, a search never has to scan a list of pending entries.
create index places_by_name on places using gin (name_words) with (fastupdate = off);
create index places_by_dish_count on places (dish_count desc, id) where not is_hidden;
create index places_by_postal_code on places (normalize_postal_code(postal_code));

create table towns (
  -- The GeoNames id.
  id integer primary key,
  name text not null,
  name_es text,
  name_en text,
  -- buildTownRow derives name_keys, name_words and cell.
  name_keys text[] not null,
  name_words tsvector not null,
  -- The id of the position's cell in TOWN_GRID.
  cell integer not null,
  lat float8 not null,
  lng float8 not null,
  country text not null,
  -- The GeoNames admin1 and admin3 codes.
  region_code text not null,
  municipality_code text not null,
  population integer not null,
  is_district boolean not null
);
create index on towns (cell);
create index towns_by_name on towns using gin (name_words);

-- One code can serve many villages, each with a row.
create table postal_codes (
  country text not null,
  code text not null,
  name text not null,
  lat float8 not null,
  lng float8 not null
);
create unique index on postal_codes (normalize_postal_code(code), country, name);
