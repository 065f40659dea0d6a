-- The calls of a sync: `save_records`, `read_changes` and `read_records`.

-- The revisions that each save gave out. A device that holds any other has seen changes that this
-- database has not, which means that it was restored from a backup.
create table private.revision_runs (
  band_id uuid not null references private.bands on delete cascade,
  first_revision bigint not null,
  last_revision bigint not null,
  primary key (band_id, first_revision)
);

-- The record in one change, or null when it is malformed. Only what the manifest repeats is
-- checked: the other fields are the app's, and a newer app may have other rules for them.
create function private.record_in(change jsonb) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  content jsonb;
begin
  content := (change ->> 'content')::jsonb;
  if jsonb_typeof(change -> 'content') = 'string'
    and content ->> 'id' = (change ->> 'id')::uuid::text
    and jsonb_typeof(content -> 'deleted') = 'boolean'
    and not content ? 'updatedAt'
    and change ->> 'updatedAt' ~ '^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$'
    and isfinite((change ->> 'updatedAt')::timestamptz)
  then
    return content || jsonb_build_object('updatedAt', change -> 'updatedAt');
  end if;
  return null;
exception when data_exception or program_limit_exceeded then
  return null;
end $$;

create function private.write_record(entry public.manifest, table_name text, record jsonb)
returns void language plpgsql set search_path = '' as $$
begin
  insert into public.manifest select entry.*
  on conflict (band_id, id, kind) do update set
    hash = excluded.hash,
    updated_at = excluded.updated_at,
    deleted = excluded.deleted,
    revision = excluded.revision,
    received_at = excluded.received_at,
    charged_bytes = excluded.charged_bytes,
    history = (
      jsonb_build_object('revision', manifest.revision, 'hash', manifest.hash) || manifest.history
    ) - 10;

  execute format('
    insert into public.%I (band_id, id, record, hash, revision) values ($1, $2, $3, $4, $5)
    on conflict (band_id, id) do update set record = $3, hash = $4, revision = $5', table_name)
  using entry.band_id, entry.id, record, entry.hash, entry.revision;
end $$;

-- Compare and swap: a change replaces only the version that its device last saw. Each change has
-- its own outcome, so one that loses or is refused does not hold back the rest.
create function public.save_records(changes jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  -- What a row and its indexes cost, so that the quota also bounds the number of tombstones.
  smallest_charge constant int := 512;
  band private.bands;
  free_bytes bigint;
  live_counts jsonb;
  first_revision bigint;
  next_revision bigint;
  outcomes jsonb[] := '{}';
  change jsonb;
  rules private.record_kinds;
  incoming jsonb;
  held public.manifest;
  entry public.manifest;
  added_bytes int;
  added_live int;
  live_count int;
  outcome text;
begin
  -- Locked before the sign-in is checked, since it can end during the wait.
  select * into band from private.bands where id = auth.uid() for no key update;
  perform private.require_band();
  if jsonb_typeof(changes) is distinct from 'array' or changes -> 200 is not null then
    raise exception 'Send a list of at most 200 changes.' using errcode = 'PT400';
  end if;

  select
    (select record_bytes from private.quotas where band_id = band.id) - coalesce(sum(bytes), 0),
    coalesce(jsonb_object_agg(kind, live), '{}')
  into free_bytes, live_counts
  from (
    select kind, sum(charged_bytes) as bytes, count(*) filter (where not deleted) as live
    from public.manifest where band_id = band.id group by kind
  ) as totals;

  -- Counted up from the clock, so that a restored database never gives a revision out twice.
  first_revision := greatest(band.revision + 1, extract(epoch from clock_timestamp()) * 1e6);
  next_revision := first_revision;

  for change in select jsonb_array_elements(changes) loop
    select * into rules from private.record_kinds where kind = change ->> 'kind';
    incoming := private.record_in(change);

    entry.band_id := band.id;
    entry.id := incoming ->> 'id';
    entry.kind := rules.kind;
    entry.path := format('%s/%s.json', rules.table_name, entry.id);
    entry.hash := encode(sha256(convert_to(change ->> 'content', 'UTF8')), 'hex');
    entry.updated_at := incoming ->> 'updatedAt';
    entry.deleted := incoming ->> 'deleted';
    entry.revision := next_revision;
    entry.received_at := now();
    entry.charged_bytes := greatest(octet_length(change ->> 'content'), smallest_charge);
    entry.history := '[]';

    select * into held from public.manifest
    where band_id = band.id and id = entry.id and kind = entry.kind;
    added_bytes := entry.charged_bytes - coalesce(held.charged_bytes, 0);
    added_live := (entry.deleted is false)::int - (held.deleted is false)::int;
    live_count := coalesce((live_counts ->> entry.kind)::int, 0) + added_live;

    outcome := case
      when entry.kind is null or incoming is null then 'invalid'
      -- A retry after a lost reply, or the same edit from another device.
      when held.hash = entry.hash then 'unchanged'
      -- With nothing held there is nothing to overwrite, so an edit to a purged record is taken.
      when held.hash <> coalesce(change ->> 'baseHash', '') then 'lost'
      when entry.charged_bytes > rules.max_bytes then 'tooLarge'
      when added_live > 0 and live_count > rules.max_live then 'tooMany'
      when added_bytes > greatest(free_bytes, 0) then 'storageFull'
      else 'saved'
    end;

    if outcome = 'saved' then
      perform private.write_record(entry, rules.table_name, incoming);
      held := entry;
      next_revision := next_revision + 1;
      free_bytes := free_bytes - added_bytes;
      live_counts := live_counts || jsonb_build_object(entry.kind, live_count);
    end if;
    outcomes := outcomes || jsonb_build_object(
      'kind', change -> 'kind', 'id', change -> 'id', 'outcome', outcome,
      'hash', held.hash, 'revision', held.revision);
  end loop;

  if next_revision > first_revision then
    update private.bands set revision = next_revision - 1 where id = band.id;
    insert into private.revision_runs values (band.id, first_revision, next_revision - 1);
  end if;

  return jsonb_build_object(
    'previousRevision', band.revision,
    'revision', (select revision from private.bands where id = band.id),
    'results', to_jsonb(outcomes));
end $$;

-- One page of the manifest entries after revision `since`, oldest first. It is stable, so all of
-- it reads one snapshot, and it returns one value, so the API's row limit cannot cut it short.
-- `known_revision` is the highest revision that the device had seen before the first page.
create function public.read_changes(
  since bigint default 0, page_size int default 1000, known_revision bigint default null
) returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_band();
  band private.bands;
  entries jsonb;
  page_end bigint;
  more boolean;
  device_revision constant bigint := coalesce(known_revision, since);
  common_revision bigint;
begin
  if (since >= 0 and page_size between 1 and 5000) is not true then
    raise exception 'Ask for 1 to 5,000 entries, after a revision of 0 or more.'
      using errcode = 'PT400';
  end if;
  select * into band from private.bands where id = caller;

  select
    jsonb_agg(
      jsonb_build_object(
        'kind', kind, 'id', id, 'path', path, 'hash', hash, 'updatedAt', updated_at,
        'deleted', deleted, 'revision', revision, 'receivedAt', received_at,
        'sizeBytes', charged_bytes)
      order by revision),
    max(revision)
  into entries, page_end
  from (
    select * from public.manifest where band_id = caller and revision > since
    order by revision limit page_size
  ) as page;
  more := exists (select from public.manifest where band_id = caller and revision > page_end);

  -- The highest revision up to `device_revision` that this database issued.
  select least(coalesce(min(last_revision), 0), device_revision) into common_revision
  from (
    select last_revision from private.revision_runs
    where band_id = caller and first_revision <= device_revision
    order by first_revision desc limit 1
  ) as run;

  return jsonb_build_object(
    'entries', coalesce(entries, '[]'),
    'more', more,
    'revision', case when more then page_end else band.revision end,
    'purgeRevision', band.purge_revision,
    'restoredRevision', nullif(common_revision, device_revision),
    'liveCount', (select count(*) from public.manifest where band_id = caller and not deleted));
end $$;

-- The records at `revisions`. A revision that was replaced or purged is omitted, so the device gets
-- exactly the versions that `read_changes` listed.
create function public.read_records(revisions bigint[], include_history boolean default false)
returns json language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_band();
begin
  if (cardinality(revisions) <= 2000) is not true then
    raise exception 'revisions must be an array of at most 2,000 items.' using errcode = 'PT400';
  end if;

  return (
    select coalesce(json_agg(json_build_object(
      'revision', revision,
      'record', record,
      'history', (
        select history from public.manifest
        where include_history and band_id = caller and revision = records.revision))), '[]')
    from (
      table public.songs union all table public.lyrics union all table public.setlists
      union all table public.autoturn union all table public.audio
    ) as records
    where band_id = caller and revision = any (revisions));
end $$;

revoke all on function private.record_in, private.write_record from public;
revoke all on function public.save_records, public.read_changes, public.read_records
  from public, anon, service_role;
grant execute on function public.save_records, public.read_changes, public.read_records
  to authenticated;
