-- The vocabulary: every term of a dish that has a visible review. See docs/search.md.
create table search_terms (
  id integer primary key generated always as identity,
  term text collate "C" not null unique,
  -- For the stem of a word, the word as a dish name spells it.
  spelling text,
  dish_count integer not null
);

-- Each stem with up to two letters deleted. Two stems within two edits of each other share a variant.
create table search_term_variants (
  variant text collate "C" not null,
  term_id integer not null references search_terms on delete cascade,
  primary key (variant, term_id)
);
create index on search_term_variants (term_id);

-- One row per dish and term. Every row repeats what filters and sorts read.
create table search_postings (
  dish_id uuid not null references dishes on delete cascade,
  -- Every dish also has the terms 0, -1 and -2, which are not in search_terms.
  term_id integer not null,
  cell integer not null,
  -- The score, except for term -1 (the negated price) and term -2 (the review count).
  priority float8 not null,
  score float8 not null,
  lat float8 not null,
  lng float8 not null,
  place_id uuid not null,
  review_count integer not null,
  price_cents integer not null,
  verdict_points integer not null,
  analyzer_version integer not null,
  terms tsvector not null
) with (
  -- Index-only scans need a current visibility map.
  autovacuum_vacuum_scale_factor = 0.01,
  autovacuum_vacuum_insert_scale_factor = 0.01
);
-- The columns after priority are keys, not payload, so that the btree rejects rows without returning them.
create index search_postings_by_term
  on search_postings (term_id, cell, priority, review_count, price_cents, lat, lng, verdict_points)
  include (score, dish_id, place_id, terms);
create index search_postings_by_dish on search_postings (dish_id);
create index search_postings_by_place on search_postings (place_id, score desc, dish_id) where term_id = 0;
create index search_postings_by_version on search_postings (analyzer_version) where term_id = 0;

-- Web Mercator tile coordinates; the same projection as projectPosition in src/geo/mercator.ts.
create function tile_x(lng float8, zoom integer) returns integer immutable parallel safe
  return floor((lng / 360 + 0.5) * (1 << zoom));

create function tile_y(lat float8, zoom integer) returns integer immutable parallel safe
  return floor((0.5 - asinh(tan(radians(greatest(-89.9, least(89.9, lat))))) / (2 * pi())) * (1 << zoom));

-- Totals of the places that have dishes, per tile, so that the unfiltered map reads no place rows.
create table map_tiles (
  zoom integer not null,
  x integer not null,
  y integer not null,
  place_count integer not null,
  lat_sum numeric not null,
  lng_sum numeric not null,
  -- Equals the id of the place when place_count is 1.
  place_id_xor bit(128) not null,
  primary key (zoom, x, y)
);

create function update_map_tiles() returns trigger language plpgsql as $$
begin
  with changes as (
    select id, lat, lng, sum(delta) as delta
    from (
      select id, lat, lng, 1 as delta from new_places where dish_count > 0
      union all select id, lat, lng, -1 from old_places where dish_count > 0
    ) as versions
    group by id, lat, lng having sum(delta) <> 0
  )
  insert into map_tiles
  select zoom, tile_x(lng, zoom) as x, tile_y(lat, zoom) as y, sum(delta), sum(delta * lat::numeric),
    sum(delta * lng::numeric), bit_xor(('x' || replace(id::text, '-', ''))::bit(128))
  from changes, generate_series(0, 21) as zoom
  -- Ordered, so that concurrent transactions lock tiles in the same order.
  group by zoom, x, y order by zoom, x, y
  on conflict (zoom, x, y) do update set
    place_count = map_tiles.place_count + excluded.place_count,
    lat_sum = map_tiles.lat_sum + excluded.lat_sum,
    lng_sum = map_tiles.lng_sum + excluded.lng_sum,
    place_id_xor = map_tiles.place_id_xor # excluded.place_id_xor;
  return null;
end $$;

-- A place has no dishes when it is inserted or deleted, so only updates count.
create trigger update_map_tiles after update on places
  referencing old table as old_places new table as new_places execute function update_map_tiles();
