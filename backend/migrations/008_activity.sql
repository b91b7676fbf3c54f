create table activities (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null check (type in ('follow', 'like', 'list_save', 'hidden', 'restored')),
  actor_id uuid references users on delete cascade check (actor_id <> user_id),
  review_id uuid references reviews on delete cascade,
  list_id uuid references lists on delete cascade,
  -- The {type, id, title} of a moderation notice's target, which may no longer be readable.
  notice_target jsonb,
  -- The row of an undone action stays, so that repeating the action does not notify again.
  is_undone boolean not null default false,
  created_at timestamptz(3) not null default clock_timestamp(),
  check (num_nonnulls(actor_id, notice_target) = 1)
);
create unique index activities_one_per_action on activities (actor_id, user_id, review_id, list_id)
  nulls not distinct where actor_id is not null;
create index activities_newest on activities (user_id, created_at desc, id desc);
create index on activities (review_id) where review_id is not null;
create index on activities (list_id) where list_id is not null;

-- acted_at is null when the action is undone.
create function record_activity(
  activity_type text, actor uuid, recipient uuid, acted_at timestamptz, review uuid = null, list uuid = null
) returns void language plpgsql as $$
begin
  if acted_at is null then
    update activities set is_undone = true
    where actor_id = actor and user_id = recipient and (review_id, list_id) is not distinct from (review, list);
  elsif actor <> recipient then
    insert into activities (user_id, type, actor_id, review_id, list_id, created_at)
    values (recipient, activity_type, actor, review, list, acted_at)
    on conflict (actor_id, user_id, review_id, list_id) where actor_id is not null do update
    set is_undone = false,
      created_at = case when activities.created_at < acted_at - interval '7 days' then acted_at else activities.created_at end;
  end if;
end $$;

create function record_follow_activity() returns trigger language plpgsql as $$
declare
  follow follows := coalesce(new, old);
begin
  perform record_activity('follow', follow.follower_id, follow.followee_id, new.created_at);
  return null;
end $$;

create trigger record_activity after insert or delete on follows
  for each row execute function record_follow_activity();

create function record_like_activity() returns trigger language plpgsql as $$
declare
  review_like likes := coalesce(new, old);
begin
  perform record_activity('like', review_like.user_id, author_id, new.created_at, review => id)
  from reviews where id = review_like.review_id;
  return null;
end $$;

create trigger record_activity after insert or delete on likes
  for each row execute function record_like_activity();

create function record_list_save_activity() returns trigger language plpgsql as $$
declare
  saved_list saved_lists := coalesce(new, old);
begin
  perform record_activity('list_save', saved_list.user_id, owner_id, new.saved_at, list => id)
  from lists where id = saved_list.list_id;
  return null;
end $$;

create trigger record_activity after insert or delete on saved_lists
  for each row execute function record_list_save_activity();

create view recent_reviews as
  select dish_id, author_id, cell, lat, lng, created_at from reviews
  where is_visible and created_at > now() - interval '7 days';

-- The dishes that have recent reviews. review_count includes expired reviews until the hourly job recounts it.
create table dish_trends (
  dish_id uuid primary key references dishes on delete cascade,
  cell integer not null,
  lat float8 not null,
  lng float8 not null,
  review_count integer not null,
  latest_review_at timestamptz(3) not null
);
create index on dish_trends (review_count desc, latest_review_at desc);
create index on dish_trends (cell, review_count desc, latest_review_at desc) include (dish_id, lat, lng);

create function refresh_dish_trend() returns trigger language plpgsql as $$
begin
  delete from dish_trends where dish_id in (old.dish_id, new.dish_id);
  insert into dish_trends
  select dish_id, min(cell), min(lat), min(lng), count(*), max(created_at)
  from recent_reviews where dish_id in (old.dish_id, new.dish_id) group by dish_id;
  return null;
end $$;

create trigger refresh_trend after delete or update of is_visible, dish_id, lat, lng, created_at on reviews
  for each row execute function refresh_dish_trend();
