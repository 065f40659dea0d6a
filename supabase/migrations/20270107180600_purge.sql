-- The retention rules that the `purge-tombstones` Edge Function applies, and its daily schedule.

create function private.get_retention_cutoff() returns timestamptz
language sql stable set search_path = '' as $$
  select now() - interval '30 days'
$$;

-- When a stored track's hash was last seen in an audio record. The record itself may be purged or
-- overwritten before the track expires.
create table private.track_references (
  band_id uuid not null references private.bands on delete cascade,
  hash text not null,
  last_referenced_at timestamptz not null,
  primary key (band_id, hash)
);

-- Ignores a hash that has no stored track, so a band cannot grow the table without limit.
create function private.touch_track_reference(band uuid, track_hash text) returns void
language sql set search_path = '' as $$
  insert into private.track_references
  select band, track_hash, now()
  where exists (
    select from storage.objects
    where bucket_id = 'audio'
      and name in (format('%s/%s.mp3', band, track_hash), format('%s/%s.m4a', band, track_hash)))
  on conflict (band_id, hash) do update set last_referenced_at = excluded.last_referenced_at
$$;

-- A record stops referencing a track through an update: it becomes a tombstone or changes its hash.
create function private.record_track_reference() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.touch_track_reference(old.band_id, lower(old.record ->> 'hash'));
  return null;
end $$;

create trigger record_track_reference after update on public.audio
  for each row execute function private.record_track_reference();

-- Called when an upload finds its track already stored, to keep it until the new record arrives.
create function public.renew_track(hash text) returns void
language sql security definer set search_path = '' as $$
  select private.touch_track_reference(private.require_band(), hash)
$$;

-- Purges up to `batch_size` expired tombstones, oldest first, and returns how many.
create function public.purge_tombstones(batch_size int default 1000) returns int
language plpgsql security definer set search_path = '' as $$
declare
  batch constant public.manifest[] := array(
    select manifest from public.manifest
    where deleted and received_at < private.get_retention_cutoff()
    order by received_at limit batch_size);
  purged_count int;
begin
  perform from private.bands where id in (select band_id from unnest(batch))
  order by id for no key update;

  -- A record that was restored during the wait for the lock has a new revision, and is kept.
  delete from public.manifest
  where (band_id, revision) in (select band_id, revision from unnest(batch));
  get diagnostics purged_count = row_count;

  delete from private.track_references where last_referenced_at < private.get_retention_cutoff();
  return purged_count;
end $$;

-- Up to `batch_size` Storage paths of tracks that no record has referenced for the retention period.
-- The caller removes them through the Storage API: deleting the row would leave the file behind.
create function public.list_expired_tracks(batch_size int default 100) returns text[]
language sql stable security definer set search_path = '' as $$
  with retained (path_prefix) as materialized (
    select format('%s/%s', band_id, lower(record ->> 'hash')) from public.audio
    union all
    select format('%s/%s', band_id, hash) from private.track_references
    where last_referenced_at >= private.get_retention_cutoff()
  )
  select array(
    select name from storage.objects
    where bucket_id = 'audio'
      and created_at < private.get_retention_cutoff()
      and not exists (select from retained where path_prefix = split_part(name, '.', 1))
    order by created_at limit batch_size)
$$;

-- Always exactly one row. The secret never leaves the server, and authorizes nothing but a purge.
create table private.purge_schedule (
  id boolean primary key default true check (id),
  -- Set by the operator, because a database does not know its project's URL.
  project_url text check (project_url ~ '^https?://[^/]+/?$'),
  secret text not null default encode(extensions.gen_random_bytes(32), 'hex')
);
insert into private.purge_schedule default values;

-- Compares digests, so the comparison time reveals nothing about the secret.
create function public.verify_purge_secret(candidate text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from private.purge_schedule
    where sha256(convert_to(secret, 'UTF8')) = sha256(convert_to(candidate, 'UTF8')))
$$;

create function private.request_purge() returns void
language plpgsql set search_path = '' as $$
declare
  schedule private.purge_schedule;
begin
  select * into schedule from private.purge_schedule;
  if schedule.project_url is null then
    raise exception 'private.purge_schedule.project_url is not set. See docs/deploy.md.';
  end if;
  perform net.http_post(
    url := rtrim(schedule.project_url, '/') || '/functions/v1/purge-tombstones',
    headers := jsonb_build_object(
      'Content-Type', 'application/json', 'X-Purge-Secret', schedule.secret),
    timeout_milliseconds := 150000);
end $$;

do $$
begin
  -- pg_cron can be created only in the database that its worker is configured for.
  if current_setting('cron.database_name', true) = current_database() then
    create extension if not exists pg_cron with schema pg_catalog;
    create extension if not exists pg_net with schema extensions;
    perform cron.schedule('purge-tombstones', '17 4 * * *', 'select private.request_purge()');
  end if;
end $$;

revoke all on function
  private.get_retention_cutoff, private.touch_track_reference,
  private.record_track_reference, private.request_purge
  from public;
revoke all on function public.renew_track from public, anon, service_role;
grant execute on function public.renew_track to authenticated;
revoke all on function
  public.purge_tombstones, public.list_expired_tracks, public.verify_purge_secret
  from public, anon, authenticated;
grant execute on function
  public.purge_tombstones, public.list_expired_tracks, public.verify_purge_secret
  to service_role;
