create table lists (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  title text not null check (title <> ''),
  description text check (description <> ''),
  visibility text not null default 'private' check (visibility in ('public', 'private')),
  is_hidden boolean not null default false,
  save_count integer not null default 0 check (save_count >= 0),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index lists_by_owner on lists (owner_id, created_at desc, id desc);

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

create table saved_lists (
  user_id uuid not null references users on delete cascade,
  -- No foreign key: to the user who saved it, a deleted list must look the same as a private one.
  list_id uuid not null,
  saved_at timestamptz(3) not null default now(),
  primary key (user_id, list_id)
);
create index on saved_lists (list_id);

create table podium_entries (
  user_id uuid not null references users on delete cascade,
  position integer not null check (position between 1 and 3),
  dish_id uuid not null references dishes,
  primary key (user_id, dish_id),
  unique (user_id, position) deferrable
);
create index on podium_entries (dish_id);
