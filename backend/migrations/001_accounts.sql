create domain language_code as text check (value in ('es', 'en'));

create function are_diet_tags(tags text[]) returns boolean immutable
  return tags <@ array['gluten_free', 'vegetarian', 'vegan', 'halal'];

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  phone text unique,
  handle text unique check (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text not null default '',
  bio text not null default '',
  avatar_media_id uuid unique,
  language language_code not null,
  diet_prefs text[] not null default '{}' check (are_diet_tags(diet_prefs)),
  role text not null default 'member' check (role in ('member', 'moderator')),
  terms_accepted_at timestamptz(3),
  is_hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  check (num_nonnulls(email, phone) = 1)
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);

-- One row per email address or phone number. It outlives its code to keep the daily failure count.
create table sign_in_codes (
  recipient text primary key,
  code_hash text,
  code_salt text,
  sent_at timestamptz(3) not null default now(),
  attempt_count integer not null default 0,
  daily_failure_count integer not null default 0,
  failure_window_started_at timestamptz(3) not null default now()
);

-- The column names and types are those that rate-limiter-flexible expects.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table media (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  -- Separate from id, which a client may choose and reuse.
  storage_key uuid not null unique,
  thumbhash text not null,
  is_attached boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on media (owner_id);

alter table users add foreign key (avatar_media_id) references media on delete set null;

create function schedule_photo_removal(storage_key uuid, delay interval) returns void language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'remove_unused_photo', json_build_object('storageKey', storage_key),
    run_at => now() + delay, job_key => storage_key::text
  );
end $$;

-- A trigger, so that cascading deletes schedule the removal of files in the same transaction.
create function remove_media_files() returns trigger language plpgsql as $$
begin
  perform schedule_photo_removal(old.storage_key, '0');
  return null;
end $$;

create trigger remove_files after delete on media for each row execute function remove_media_files();

-- Required by the Socket.IO PostgreSQL adapter for payloads too large for NOTIFY.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
