-- The retention rules. `now()` is constant in a transaction, so `advance_days` ages the rows instead.
begin;
\ir support.psql
select no_plan();

create procedure tests.advance_days(day_count int) language sql security definer as $$
  update public.manifest set received_at = received_at - make_interval(days => day_count)
  where band_id in (tests.id('owls'), tests.id('foxes'));
  update private.track_references
  set last_referenced_at = last_referenced_at - make_interval(days => day_count)
  where band_id in (tests.id('owls'), tests.id('foxes'));
  update storage.objects set created_at = created_at - make_interval(days => day_count)
  where split_part(name, '/', 1) in (tests.id('owls')::text, tests.id('foxes')::text);
$$;

create function tests.create_audio_fields(track text, deleted boolean default false) returns jsonb
language sql as $$
  select jsonb_build_object('hash', tests.sha(track), 'deleted', deleted)
$$;

-- Uploads a track of the band 'owls' and saves its audio record.
create procedure tests.add_track(track text) language sql as $$
  call tests.upload(tests.track_key('owls', track));
  select tests.save(tests.change(track, tests.create_audio_fields(track), kind => 'audio'));
$$;

create procedure tests.update_audio(track text, fields jsonb) language sql as $$
  select tests.save(tests.change(track, fields, tests.create_audio_fields(track), 'audio'));
$$;

create procedure tests.run_purge() language sql security definer as $$
  select public.purge_tombstones(null);
$$;

create function tests.is_expired(track text, band text default 'owls') returns boolean
language sql security definer as $$
  select tests.track_key(band, track) = any (public.list_expired_tracks(null))
$$;

call tests.add_band('owls', 'phone');
call tests.add_band('foxes', 'laptop');
call tests.act_as('foxes', 'laptop');
call tests.upload(tests.track_key('foxes', 'unused'));

call tests.act_as('owls', 'phone');
select tests.save(tests.change('live'), tests.change('deleted'), tests.change('restored')) \gset
call tests.add_track('unused');
call tests.add_track('deleted');
call tests.add_track('replaced');
call tests.upload(tests.track_key('owls', 'orphan'));
call tests.upload(tests.track_key('owls', 'renewed'));

call tests.advance_days(29);
select ok(not tests.is_expired('orphan'), 'a track without a record is kept for 30 days');
call tests.advance_days(300);
call tests.run_purge();
select ok(tests.is_expired('orphan'), 'a track without a record then expires');
select ok(not tests.is_expired('unused'), 'an upload that no song uses never expires');
select ok(tests.is_expired('unused', 'foxes'), 'a record does not retain another band''s track');
select is(tests.rows_of('owls', 'songs'), 3, 'live records are never purged');

call tests.act_as('foxes', 'laptop');
select renew_track(tests.sha('renewed')) \gset
select ok(tests.is_expired('renewed'), 'a band cannot renew another band''s track');
call tests.act_as('owls', 'phone');
select renew_track(tests.sha('renewed')) \gset
select ok(not tests.is_expired('renewed'), 'a repeated upload renews an expired track');

-- The device clock in `tests.change` is months in the past.
select tests.save(
  tests.change('deleted', '{"deleted": true}', '{}'),
  tests.change('restored', '{"deleted": true}', '{}')) \gset
call tests.update_audio('deleted', tests.create_audio_fields('deleted', true));
call tests.update_audio('replaced', tests.create_audio_fields('replacement'));
select max(revision) as tombstone_revision from manifest where deleted \gset

call tests.advance_days(29);
call tests.run_purge();
select is(tests.rows_of('owls', 'songs'), 3, 'a tombstone is kept for 30 days from its receipt');
select ok(not tests.is_expired('deleted'), 'an old track is kept for 30 days after its deletion');
select ok(not tests.is_expired('replaced'), 'and for 30 days after its hash was overwritten');

select tests.save(tests.change('restored', '{}', '{"deleted": true}')) \gset
call tests.advance_days(2);
select ok(not tests.is_expired('deleted'), 'a track is kept while its tombstone exists');
call tests.run_purge();
select set_eq('select id from songs', array[tests.id('live'), tests.id('restored')],
  'only the expired tombstone is purged');
select is(read_changes() ->> 'purgeRevision', :'tombstone_revision',
  'the purge revision is that of the newest purged tombstone');
select ok(tests.is_expired('deleted'), 'a deleted track expires with its tombstone');
select ok(tests.is_expired('replaced'), 'an overwritten hash expires after 30 days');

select renew_track(tests.sha('never uploaded')) \gset
reset role;
select is(tests.rows_of('owls', 'private.track_references'), 0,
  'no reference is kept once it has expired, or for a track that is not stored');

select is_empty($$
  select role, name
  from unnest(array['anon', 'authenticated']) as role,
    unnest('{purge_tombstones, list_expired_tracks, verify_purge_secret}'::regproc[]) as name
  where has_function_privilege(role, name, 'execute')
$$, 'neither a band nor anon can call the purge functions');

select ok(verify_purge_secret((select secret from private.purge_schedule)), 'the secret is accepted');
select is(verify_purge_secret(candidate), false, format('the secret %L is rejected', candidate))
from unnest(array['', '%', null]) as candidate;

-- pg_net sends a queued request only after a commit. Without the extension, a stub has its queue.
select to_regnamespace('net') is null as needs_net_stub \gset
\if :needs_net_stub
  create schema net;
  create table net.http_request_queue (url text, headers jsonb);
  create function net.http_post(url text, headers jsonb, timeout_milliseconds int) returns void
  language sql as $$ insert into net.http_request_queue values (url, headers) $$;
\endif

update private.purge_schedule set project_url = null where id;
select throws_like('select private.request_purge()', '%project_url is not set%',
  'the job fails with the name of the missing setting');
update private.purge_schedule set project_url = 'https://project.invalid/' where id;
select private.request_purge() \gset
select results_eq(
  $$ select url, verify_purge_secret(headers ->> 'X-Purge-Secret') from net.http_request_queue $$,
  $$ values ('https://project.invalid/functions/v1/purge-tombstones', true) $$,
  'the job calls the function with the secret');

select * from finish();
rollback;
