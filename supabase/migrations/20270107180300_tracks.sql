-- Backing tracks: a private bucket with a folder for each band.

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('audio', 'audio', false, pg_size_bytes('50 MB'), array['audio/mpeg', 'audio/mp4'])
on conflict (id) do update set
  public = excluded.public,
  file_size_limit = excluded.file_size_limit,
  allowed_mime_types = excluded.allowed_mime_types;

create policy "A band reads its own tracks" on storage.objects for select to authenticated
  using (bucket_id = 'audio' and starts_with(name, (select private.signed_in_band() || '/')));

create policy "A band removes its own tracks" on storage.objects for delete to authenticated
  using (bucket_id = 'audio' and starts_with(name, (select private.signed_in_band() || '/')));

-- A track is named by its content, so no policy lets one be overwritten or moved.
create policy "A band adds tracks to its own folder" on storage.objects for insert to authenticated
  with check (
    bucket_id = 'audio'
    and name ~ (select '^' || private.signed_in_band() || '/[0-9a-f]{64}\.(mp3|m4a)$'));

create function private.stored_tracks(band uuid, out files bigint, out bytes bigint)
language sql stable set search_path = '' as $$
  select count(*), coalesce(sum((metadata ->> 'size')::bigint), 0)
  from storage.objects
  -- A range, which Storage's index can serve: '0' is the character after '/'.
  where bucket_id = 'audio' and name collate "C" >= band || '/' and name collate "C" < band || '0'
$$;

-- A trigger, because Storage tries policies in a transaction that it rolls back, and then writes the
-- row as its own role. Only here does the band's lock last until the track is stored, so uploads
-- cannot share the last free bytes, or land in an account that is being deleted.
create function private.admit_track() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  band constant uuid := split_part(new.name, '/', 1);
begin
  perform from private.bands where id = band for no key update;
  -- Storage passes a message on only with this error code.
  if not found then
    raise insufficient_privilege using message = 'This band account does not exist.';
  end if;
  if (private.stored_tracks(band)).bytes
    > (select track_bytes from private.quotas where band_id = band)
  then
    raise insufficient_privilege using message = 'This band''s storage is full.';
  end if;
  return null;
end $$;

-- After the write, so that a track that is already stored answers "duplicate" and never "full".
create trigger admit_new_track after insert on storage.objects
  for each row when (new.bucket_id = 'audio') execute function private.admit_track();

create trigger admit_changed_track after update on storage.objects
  for each row when (
    new.bucket_id = 'audio'
    and (new.bucket_id, new.name, new.metadata -> 'size')
      is distinct from (old.bucket_id, old.name, old.metadata -> 'size'))
  execute function private.admit_track();

create function public.storage_usage() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  band constant uuid := private.require_band();
begin
  return (
    select jsonb_build_object(
      'trackCount', tracks.files,
      'trackBytes', tracks.bytes,
      'trackQuotaBytes', quotas.track_bytes,
      'recordBytes',
        (select coalesce(sum(charged_bytes), 0) from public.manifest where band_id = band),
      'recordQuotaBytes', quotas.record_bytes)
    from private.quotas, private.stored_tracks(band) as tracks
    where quotas.band_id = band);
end $$;

revoke all on function private.stored_tracks, private.admit_track from public;
revoke all on function public.storage_usage from public, anon, service_role;
grant execute on function public.storage_usage to authenticated;
