create domain report_target_type as text check (value in ('review', 'user', 'place', 'dish', 'list'));

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete cascade,
  target_type report_target_type not null,
  -- No foreign key: a report outlives the deletion of its target.
  target_id uuid not null,
  reason text not null,
  comment text check (comment <> ''),
  status text not null default 'open' check (status in ('open', 'hidden', 'dismissed')),
  created_at timestamptz(3) not null default now(),
  resolved_at timestamptz(3),
  -- The remaining columns hold the target as the reporter saw it.
  preview jsonb not null,
  preview_photo bytea,
  -- The user whose text or photo the preview holds.
  preview_author_id uuid references users on delete cascade,
  check ((status = 'open') = (resolved_at is null))
);
create unique index reports_one_open_per_reporter on reports (target_type, target_id, reporter_id, reason)
  where status = 'open';
create index reports_by_target on reports (target_type, target_id, created_at, id);
create index reports_open_queue on reports (created_at, id) where status = 'open';
create index reports_resolved_queue on reports (resolved_at, id) where status <> 'open';
create index on reports (reporter_id);
create index on reports (preview_author_id);

create table moderation_log (
  id bigint primary key generated always as identity,
  moderator_id uuid references users on delete set null,
  action text not null check (action in ('hide', 'dismiss', 'restore', 'rename', 'merge')),
  target_type report_target_type not null,
  target_id uuid not null,
  target_author_id uuid references users on delete cascade,
  details jsonb not null default '{}',
  created_at timestamptz(3) not null default now()
);
create index on moderation_log (target_type, target_id);
create index on moderation_log (moderator_id);
create index on moderation_log (target_author_id);

-- The merged place keeps its row, hidden, so that an import does not create it again.
create table merged_places (
  place_id uuid primary key references places,
  merged_into_id uuid not null references places
);
create index on merged_places (merged_into_id);

-- A merge repoints earlier redirects, so one lookup always reaches the surviving row.
create function resolve_place_id(requested_id uuid) returns uuid stable parallel safe
  return coalesce((select merged_into_id from merged_places where place_id = requested_id), requested_id);

create function resolve_dish_id(requested_id uuid) returns uuid stable parallel safe
  return coalesce((select merged_into_id from dishes where id = requested_id), requested_id);
