create domain verdict_code as text check (value in ('good', 'very_good', 'perfect'));
create domain portion_code as text check (value in ('tapa', 'half', 'full', 'per_person'));
create domain currency_code as text check (value ~ '^[A-Z]{3}$');
create domain price_in_cents as integer check (value between 0 and 1000000);

create table dishes (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places,
  name_norm text not null,
  is_hidden boolean not null default false,
  -- Set on an alias: a hidden row without reviews that redirects its id and name to another dish.
  merged_into_id uuid references dishes on delete cascade check (merged_into_id is null or is_hidden),
  created_by uuid references users on delete set null,
  created_at timestamptz(3) not null default now(),
  -- refreshDishes derives the remaining columns from the visible reviews.
  name text not null,
  cuisine text not null default 'other',
  diet_tags text[] not null default '{}' check (are_diet_tags(diet_tags)),
  diet_tag_counts jsonb not null default '{}',
  review_count integer not null default 0,
  good_count integer not null default 0,
  very_good_count integer not null default 0,
  perfect_count integer not null default 0,
  score float8 not null default 2 check (score between 1 and 3),
  median_verdict verdict_code not null default 'good',
  currency currency_code not null,
  portion portion_code not null default 'full',
  median_price_cents price_in_cents,
  min_price_cents price_in_cents,
  max_price_cents price_in_cents,
  latest_price_at timestamptz(3),
  check (review_count = good_count + very_good_count + perfect_count)
);
-- Hashed, because 80 graphemes can exceed the size limit of a btree entry.
create unique index dishes_identity on dishes (place_id, md5(name_norm));
create index on dishes (merged_into_id) where merged_into_id is not null;
create index on dishes (created_by);

create table reviews (
  id uuid primary key,
  dish_id uuid not null references dishes,
  author_id uuid not null references users on delete cascade,
  media_id uuid not null unique references media deferrable initially deferred,
  -- The author's spelling; the dish shows the most common one.
  dish_name text not null,
  price_cents price_in_cents not null,
  currency currency_code not null,
  portion portion_code not null default 'full',
  verdict verdict_code not null,
  note text check (note <> ''),
  lang language_code not null,
  cuisine text,
  diet_tags text[] not null default '{}' check (are_diet_tags(diet_tags)),
  denied_diet_tags text[] not null default '{}' check (are_diet_tags(denied_diet_tags)),
  like_count integer not null default 0 check (like_count >= 0),
  is_hidden boolean not null default false,
  -- Set when a merge leaves the author with two reviews of one dish. The review is kept but never shown.
  is_superseded boolean not null default false,
  created_at timestamptz(3) not null default clock_timestamp(),
  edited_at timestamptz(3),
  -- refreshDishes derives the remaining columns, so that feeds filter without joins.
  is_visible boolean not null default false,
  lat float8,
  lng float8,
  cell integer
);
-- The third key exempts superseded reviews. A partial index would too, but could not serve lookups by dish.
create unique index reviews_one_per_author on reviews (dish_id, author_id, (case when is_superseded then id end))
  nulls not distinct;
create index reviews_by_author on reviews (author_id, created_at desc, id desc);
create index reviews_by_dish on reviews (dish_id, created_at desc, id desc)
  include (author_id, verdict) where is_visible;
create index reviews_covers on reviews (dish_id, like_count desc, created_at desc)
  include (author_id, media_id) where is_visible;

-- Tombstones, so that a repeated publish never revives a deleted review.
create table deleted_reviews (
  id uuid primary key,
  author_id uuid not null references users on delete cascade
);
create index on deleted_reviews (author_id);

create function delete_review_media() returns trigger language plpgsql as $$
begin
  delete from media where id = old.media_id and id is distinct from new.media_id;
  return null;
end $$;

create trigger delete_media after delete or update of media_id on reviews
  for each row execute function delete_review_media();

create table translations (
  review_id uuid not null references reviews on delete cascade,
  target_lang language_code not null,
  text text not null,
  created_at timestamptz(3) not null default now(),
  primary key (review_id, target_lang)
);
