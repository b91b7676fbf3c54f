create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_by_followee on follows (followee_id, created_at desc, follower_id desc);
create index follows_by_follower on follows (follower_id, created_at desc, followee_id desc);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table likes (
  user_id uuid not null references users on delete cascade,
  review_id uuid not null references reviews on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, review_id)
);
create index on likes (review_id);

create index reviews_newest on reviews (created_at desc, id desc) include (author_id) where is_visible;
create index reviews_newest_by_author on reviews (author_id, created_at desc, id desc)
  include (dish_id, verdict, cell) where is_visible;
create index reviews_newest_by_cell on reviews (cell, created_at desc, id desc)
  include (author_id, lat, lng) where is_visible;

-- splitWords(display_name). The server writes it, because folding in SQL depends on the database's locale.
alter table users add column name_words text[] not null default '{}';

create function compact_handle(handle text) returns text immutable return replace(handle, '_', '');

create function build_user_search_vector(handle text, name_words text[]) returns tsvector immutable
  return array_to_tsvector(name_words || array_remove(string_to_array(handle, '_'), ''));

create index users_by_compact_handle on users (compact_handle(handle) collate "C");
create index users_by_word on users using gin (build_user_search_vector(handle, name_words)) with (fastupdate = off);

-- Triggers maintain this table and reviews.like_count. No count includes a hidden user or review.
create table user_stats (
  user_id uuid primary key references users on delete cascade,
  follower_count integer not null default 0,
  following_count integer not null default 0,
  review_count integer not null default 0,
  latest_review_at timestamptz(3),
  activity_read_at timestamptz(3) not null default 'epoch'
);

create function create_user_stats() returns trigger language plpgsql as $$
begin
  insert into user_stats (user_id) values (new.id);
  return null;
end $$;

create trigger create_stats after insert on users for each row execute function create_user_stats();

-- False during the cascade of an account removal, whose rows count_user has already subtracted.
create function is_user_counted(user_id uuid) returns boolean stable language plpgsql as $$
begin
  return exists(select from users where id = user_id and not is_hidden);
end $$;

create function count_follow() returns trigger language plpgsql as $$
declare
  follow follows := coalesce(new, old);
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update user_stats set follower_count = follower_count + delta
  where user_id = follow.followee_id and is_user_counted(follow.follower_id);
  update user_stats set following_count = following_count + delta
  where user_id = follow.follower_id and is_user_counted(follow.followee_id);
  return null;
end $$;

create trigger count_follow after insert or delete on follows for each row execute function count_follow();

create function count_like() returns trigger language plpgsql as $$
declare
  review_like likes := coalesce(new, old);
begin
  update reviews set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = review_like.review_id and is_user_counted(review_like.user_id);
  return null;
end $$;

create trigger count_like after insert or delete on likes for each row execute function count_like();

-- Subtracts a user's follows and likes on a hide or removal, and adds them back on a restore.
create function count_user() returns trigger language plpgsql as $$
declare
  delta integer := case when old.is_hidden then 1 else -1 end;
begin
  update user_stats set follower_count = follower_count + delta
  where user_id in (select followee_id from follows where follower_id = old.id);
  update user_stats set following_count = following_count + delta
  where user_id in (select follower_id from follows where followee_id = old.id);
  update reviews set like_count = like_count + delta
  where id in (select review_id from likes where user_id = old.id);
  return old;
end $$;

create trigger count_hidden_user after update of is_hidden on users
  for each row when (old.is_hidden <> new.is_hidden) execute function count_user();
create trigger count_removed_user before delete on users
  for each row when (not old.is_hidden) execute function count_user();

create function count_review() returns trigger language plpgsql as $$
declare
  review reviews := coalesce(new, old);
begin
  update user_stats
  set review_count = review_count + (new.is_visible is true)::integer - (old.is_visible is true)::integer
  where user_id = review.author_id;
  -- A second statement, so that its snapshot is taken after the first has locked the row.
  update user_stats
  set latest_review_at = (select max(created_at) from reviews where author_id = user_id and is_visible)
  where user_id = review.author_id;
  return null;
end $$;

create trigger count_review after insert or delete or update of is_visible, created_at on reviews
  for each row execute function count_review();
