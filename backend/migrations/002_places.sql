-- Haversine distance; the same formula and radius as computeDistanceKm in the contract.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
  immutable parallel safe
  return 2 * 6371.0088::float8 * asin(sqrt(least(1,
    sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
  )));

create table places (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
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
