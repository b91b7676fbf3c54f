-- The last transaction that changed a dish of each place. Servers read it to update their search index.
create table place_changes (
  place_id uuid primary key references places on delete cascade,
  transaction_id xid8 not null default pg_current_xact_id()
);
create index on place_changes (transaction_id);

create function record_place_change() returns trigger language plpgsql as $$
begin
  insert into place_changes (place_id) select old.place_id union select new.place_id
  on conflict (place_id) do update set transaction_id = excluded.transaction_id;
  return null;
end $$;

-- A dish has no visible review when it is inserted or deleted, so only updates change what search finds.
create trigger record_place_change after update on dishes for each row execute function record_place_change();
