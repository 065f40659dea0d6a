-- A band's records, a table for each kind, and the manifest that lists them all.

create table private.record_kinds (
  kind text primary key,
  table_name text not null unique,
  max_bytes int not null,
  max_live int not null
);

-- Lyrics, cues and tracks can exist without a song, so there may be more of them than of songs.
insert into private.record_kinds values
  ('song', 'songs', pg_size_bytes('64 kB'), 10000),
  ('lyrics', 'lyrics', pg_size_bytes('4 MB'), 20000),
  ('setlist', 'setlists', pg_size_bytes('64 kB'), 10000),
  ('autoturn', 'autoturn', pg_size_bytes('64 kB'), 20000),
  ('audio', 'audio', pg_size_bytes('64 kB'), 20000);

create table public.manifest (
  band_id uuid not null references private.bands on delete cascade,
  id uuid not null,
  kind text not null,
  path text not null,
  hash text not null,
  -- The device's clock, in the device's spelling.
  updated_at text not null,
  deleted boolean not null,
  revision bigint not null,
  received_at timestamptz not null,
  charged_bytes int not null,
  -- The `{ revision, hash }` of the last 10 replaced versions, newest first. It tells a device that
  -- missed the response to an upload whether that upload was saved.
  history jsonb not null default '[]',
  -- A package written by hand may give a song and its lyrics one id.
  primary key (band_id, id, kind),
  unique (band_id, revision)
);
create index manifest_tombstones on public.manifest (received_at) where deleted;

do $$
declare
  name text;
begin
  -- A record is kept whole, so the fields of a newer app survive.
  for name in select table_name from private.record_kinds loop
    execute format('
      create table public.%I (
        band_id uuid not null references private.bands on delete cascade,
        id uuid not null,
        record jsonb not null,
        hash text not null,
        revision bigint not null,
        primary key (band_id, id),
        unique (band_id, revision)
      )', name);
  end loop;

  -- The sub-select makes Postgres look the session up once a query, not once a row.
  for name in select table_name from private.record_kinds union all select 'manifest' loop
    execute format('
      alter table public.%1$I enable row level security;
      revoke all on public.%1$I from public, anon, authenticated, service_role;
      grant select on public.%1$I to authenticated, service_role;
      create policy "A band reads its own rows" on public.%1$I for select to authenticated
        using (band_id = (select private.signed_in_band()))', name);
  end loop;
end $$;

-- Purging is deleting from the manifest: the records follow, and the purge revision rises.
-- It also fires as Auth's own role, when the operator deletes a user in the dashboard.
create function private.follow_purge() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  rules private.record_kinds;
begin
  update private.bands set purge_revision = greatest(purge_revision, newest.revision)
  from (select band_id, max(revision) as revision from purged group by band_id) as newest
  where bands.id = newest.band_id;

  for rules in select * from private.record_kinds loop
    execute format('
      delete from public.%I
      where (band_id, id) in (select band_id, id from purged where kind = $1)', rules.table_name)
    using rules.kind;
  end loop;
  return null;
end $$;

create trigger follow_purge after delete on public.manifest
  referencing old table as purged
  for each statement execute function private.follow_purge();

revoke all on function private.follow_purge from public;
