-- Adds two checks to `save_records`:
-- - A record is rejected if its new conflict copy was rejected earlier in the same call. Saving it
--   would replace the server's only copy of the version that lost the conflict.
-- - A change is lost if its record may have been deleted and purged after its `manifestRevision`.
create or replace function public.save_records(changes jsonb) returns jsonb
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
  -- The outcome of each rejected new conflict copy, keyed by its original's `<kind>/<id>`.
  copy_rejections jsonb := '{}';
  copy_rejection text;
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
    copy_rejection := copy_rejections ->> format('%s/%s', entry.kind, entry.id);

    outcome := case
      when entry.kind is null or incoming is null then 'invalid'
      -- A retry after a lost reply, or the same edit from another device.
      when held.hash = entry.hash then 'unchanged'
      -- Precedes 'lost', after which the device would send the record again without its copy.
      when copy_rejection is not null then copy_rejection
      when held.hash <> coalesce(change ->> 'baseHash', '') then 'lost'
      -- A change to a purged record is saved unless the device's manifest predates the deletion.
      when held.hash is null and change ->> 'baseHash' is not null
        and jsonb_typeof(change -> 'manifestRevision') = 'number'
        and change -> 'manifestRevision' < to_jsonb(band.purge_revision) then 'lost'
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
    elsif outcome in ('tooLarge', 'tooMany', 'storageFull')
      and incoming ? 'conflictOf' and held.hash is null and not entry.deleted
    then
      copy_rejections := copy_rejections
        || jsonb_build_object(format('%s/%s', entry.kind, incoming ->> 'conflictOf'), outcome);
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
