begin;
\ir support.psql
select no_plan();

create function tests.try_upload(band text, track text, bytes bigint) returns text language sql as $$
  select tests.code_of(format('call tests.upload(%L, %s)', tests.track_key(band, track), bytes))
$$;

select results_eq(
  $$ select public, file_size_limit, allowed_mime_types from storage.buckets where id = 'audio' $$,
  $$ values (false, 52428800::bigint, array['audio/mpeg', 'audio/mp4']) $$,
  'the bucket is private, and takes mp3 and m4a files of up to 50 MB');

update private.settings set track_quota_bytes = default, record_quota_bytes = default;
call tests.add_band('owls', 'phone');
call tests.add_band('foxes', 'laptop');
call tests.act_as('owls', 'phone');

-- Keys
select tests.track_key('owls', 'tide') as key \gset
select lives_ok(format('call tests.upload(%L)', :'key'), 'a band uploads an mp3');
select lives_ok(format('call tests.upload(%L)', replace(:'key', '.mp3', '.m4a')), 'and an m4a');
select throws_ok(format('call tests.upload(%L)', bad), '42501', null, what || ' is refused')
from (values
  ('another extension', replace(:'key', '.mp3', '.wav')),
  ('a second extension', :'key' || '.html'),
  ('a name that is no hash', tests.id('owls') || '/Low Tide.mp3'),
  ('a folder inside the band''s', replace(:'key', '/', '/live/')),
  ('a folder around the band''s', tests.id('foxes') || '/' || :'key'),
  ('no folder', split_part(:'key', '/', 2))
) as cases (what, bad);
select is_empty($$ update storage.objects set metadata = '{}' returning name $$,
  'a track cannot be overwritten');
select is(storage_usage(), '{"trackCount": 2, "trackBytes": 2000, "trackQuotaBytes": 2147483648,
  "recordBytes": 0, "recordQuotaBytes": 104857600}', 'the quota is 2 GB by default');

-- The quota
reset role;
update private.settings set track_quota_bytes = 3000;
call tests.act_as('owls', 'phone');
select throws_ok($$ call tests.upload(tests.track_key('owls', 'third'), 1001) $$,
  '42501', 'This band''s storage is full.', 'one byte over the operator''s quota is refused');
select is(tests.try_upload('owls', 'third', 1000), 'ok', 'a track that just fits is taken');
select is(tests.try_upload('owls', 'third', 1000), '23505', 'a retry is a duplicate, even when full');
delete from storage.objects where name = :'key';
select is(tests.try_upload('owls', 'fourth', 1000), 'ok', 'removing a track makes room');
call tests.act_as('foxes', 'laptop');
select is(tests.try_upload('foxes', 'tide', 3000), 'ok', 'each band has its own allowance');

-- Storage finishes an upload as its own role, which no policy binds.
reset role;
select is(tests.try_upload('owls', 'fifth', 1), '42501', 'the quota binds Storage itself');
select throws_ok($$
  update storage.objects set metadata = '{"size": 1001}'
  where name = tests.track_key('owls', 'fourth')
$$, '42501', 'This band''s storage is full.', 'also when it records the size afterwards');

update private.bands set track_quota_bytes = 4000 where id = tests.id('owls');
select is(tests.try_upload('owls', 'fifth', 1000), 'ok', 'one band can be given more');
select is(tests.try_upload('foxes', 'fifth', 1000), '42501', 'without the others');

insert into storage.buckets (id, name) values ('posters', 'posters');
select lives_ok($$ insert into storage.objects (bucket_id, name) values ('posters', 'tour.png') $$,
  'other buckets are left alone');

select * from finish();
rollback;
