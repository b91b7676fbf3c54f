create table lists (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  title text not null check (title <> ''),
  description text check (description <> ''),
  visibility text not null default 'private' check (visibility in ('public', 'private')),
  is_hidden boolean not null default false,
  save_count integer not null default 0 check (save_count >= 0),
  -- The BASE_GRID cell that holds most of the list's dishes; null while the list is empty.
  cell integer,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index lists_by_owner on lists (owner_id, created_at desc, id desc);
create index lists_popular on lists (save_count desc, created_at desc) include (id)
  where visibility = 'public' and not is_hidden and cell is not null;
create index lists_popular_by_cell on lists (cell, save_count desc, created_at desc) include (id)
  where visibility = 'public' and not is_hidden;

-- Tombstones, so that no new list takes over the share link and the saves of a deleted one.
create table deleted_lists (id uuid primary key);

create function record_deleted_list() returns trigger language plpgsql as $$
begin
  insert into deleted_lists values (old.id);
  return null;
end $$;

create trigger record_deletion after delete on lists for each row execute function record_deleted_list();

create table list_items (
  list_id uuid not null references lists on delete cascade,
  dish_id uuid not null references dishes,
  rank integer not null check (rank between 1 and 100),
  added_at timestamptz(3) not null default now(),
  primary key (list_id, dish_id),
  -- Deferrable, so that one statement can reorder a list.
  unique (list_id, rank) deferrable
);
create index on list_items (dish_id);

create function refresh_list_cells() returns trigger language plpgsql as $$
begin
  update lists set cell = (
    select mode() within group (order by places.cell)
    from list_items
    join dishes on dishes.id = list_items.dish_id
    join places on places.id = dishes.place_id
    where list_items.list_id = lists.id
  )
  where id = any(array(select distinct list_id from changed_items));
  return null;
end $$;

create trigger refresh_cells_after_insert after insert on list_items
  referencing new table as changed_items execute function refresh_list_cells();
create trigger refresh_cells_after_delete after delete on list_items
  referencing old table as changed_items execute function refresh_list_cells();

create table saved_lists (
  user_id uuid not null references users on delete cascade,
  -- No foreign key: to the user who saved it, a deleted list must look the same as a private one.
  list_id uuid not null,
  saved_at timestamptz(3) not null default now(),
  primary key (user_id, list_id)
);
create index on saved_lists (list_id);
create index saved_lists_by_user on saved_lists (user_id, saved_at desc, list_id desc);

create function update_save_count() returns trigger language plpgsql as $$
begin
  update lists set save_count = save_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.list_id, old.list_id);
  return null;
end $$;

create trigger update_save_count after insert or delete on saved_lists
  for each row execute function update_save_count();

create table podium_entries (
  user_id uuid not null references users on delete cascade,
  position integer not null check (position between 1 and 3),
  dish_id uuid not null references dishes,
  primary key (user_id, dish_id),
  unique (user_id, position) deferrable
);
create index on podium_entries (dish_id);
