-- Who is calling. The API does not serve the `private` schema, so only functions reach it.
create schema private;

-- The operator's settings: always exactly one row.
create table private.settings (
  id boolean primary key default true check (id),
  track_quota_bytes bigint not null default pg_size_bytes('2 GB') check (track_quota_bytes >= 0),
  record_quota_bytes bigint not null default pg_size_bytes('100 MB') check (record_quota_bytes >= 0)
);
insert into private.settings default values;

-- Whatever changes a band's records or tracks locks this row, so its devices take turns.
create table private.bands (
  id uuid primary key references auth.users on delete cascade,
  revision bigint not null default 0,
  purge_revision bigint not null default 0,
  -- Null means the value in `settings`.
  track_quota_bytes bigint check (track_quota_bytes >= 0),
  record_quota_bytes bigint check (record_quota_bytes >= 0)
);

create view private.quotas as
  select
    bands.id as band_id,
    coalesce(bands.track_quota_bytes, settings.track_quota_bytes) as track_bytes,
    coalesce(bands.record_quota_bytes, settings.record_quota_bytes) as record_bytes
  from private.bands cross join private.settings;

create function private.add_band() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.bands (id) values (new.id);
  return null;
end $$;

create trigger add_band after insert on auth.users
  for each row execute function private.add_band();
insert into private.bands (id) select id from auth.users;

-- `auth.uid()` while the caller's sign-in lasts, and null after it. A token alone proves too
-- little: it stays valid for up to an hour after a sign-out, a recovery or a deletion.
create function private.signed_in_band() returns uuid
language sql stable security definer set search_path = '' as $$
  select user_id from auth.sessions
  where id = (auth.jwt() ->> 'session_id')::uuid
    and user_id = auth.uid()
    and (not_after is null or not_after > now())
$$;

-- The API answers an error code PTnnn with the HTTP status nnn.
create function private.require_band() returns uuid
language plpgsql stable set search_path = '' as $$
declare
  band constant uuid := private.signed_in_band();
begin
  if band is null then
    raise exception 'This sign-in has ended.' using errcode = 'PT401';
  end if;
  return band;
end $$;

revoke all on all functions in schema private from public;
-- Policies run as the caller.
grant execute on function private.signed_in_band to authenticated;
