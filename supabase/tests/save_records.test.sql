begin;
\ir support.psql
select no_plan();

-- Fields that bring a record's content to exactly this size.
create function tests.padded_to(bytes int) returns jsonb language sql as $$
  select jsonb_build_object(
    'pad', repeat('x', bytes - octet_length(tests.content('any', '{"pad": ""}'))))
$$;

call tests.add_band('owls', 'phone');
call tests.add_band('foxes', 'laptop');
call tests.add_band('hares', 'tablet');
call tests.act_as('owls', 'phone');

-- Compare and swap
\set first '{"title": "Marée 🎸", "fromNewerApp": {"capo": [2, null, 0.1]}}'
select is(tests.save(tests.change('tide', :'first')), 'saved', 'a new record is saved');
select is((select record from songs),
  tests.content('tide', :'first')::jsonb || '{"updatedAt": "2026-05-01T20:30:00.000+01:00"}',
  'it comes back whole, with unknown fields and its own spelling of the time');
select results_eq(
  'select path, hash, updated_at, deleted, received_at, revision from manifest',
  format($$ values (%L, %L, '2026-05-01T20:30:00.000+01:00', false, now(),
    (select revision from songs)) $$,
    'songs/' || tests.id('tide') || '.json', tests.sha(tests.content('tide', :'first'))),
  'the manifest describes it');

select is(tests.save(tests.change('tide', '{"v": 2}', :'first')), 'saved', 'an edit is saved');
select revision from manifest \gset
select is(tests.save(tests.change('tide', '{"v": 2}', :'first')), 'unchanged', 'a retry is no loss');
select is(tests.save(tests.change('tide', '{"v": 3}')), 'lost', 'an edit with no base loses');
select is(tests.save(tests.change('tide', '{"deleted": true}', :'first')), 'lost',
  'a delete of an old version loses');
select is(
  save_records(jsonb_build_array(tests.change('tide', '{"v": 3}', :'first'))),
  jsonb_build_object('previousRevision', :revision, 'revision', :revision, 'results',
    jsonb_build_array(jsonb_build_object('kind', 'song', 'id', tests.id('tide'), 'outcome', 'lost',
      'hash', tests.sha(tests.content('tide', '{"v": 2}')), 'revision', :revision))),
  'an edit of an old version loses, learns the hash that won and moves no revision');
select is((select record -> 'v' from songs), '2', 'no loser changed the record');

select is(
  tests.save(tests.change('a'), tests.change('tide', '{"v": 3}'), tests.change('a', '{"v": 2}')),
  'saved lost lost', 'each change has its own outcome, and sees those before it');
select is(tests.save(tests.change('tide', '{"deleted": true}', '{"v": 2}')), 'saved', 'a delete');
select ok((select deleted from manifest where id = tests.id('tide')), 'leaves a tombstone');
select is(tests.save(tests.change('tide', '{"v": 3}', '{"v": 2}')), 'lost', 'that an edit loses to');
select is(tests.save(tests.change('purged', '{"v": 2}', '{"v": 1}')), 'saved',
  'an edit of a record that the server no longer holds is taken');

call tests.save_each_kind('shared id');
select set_eq('select path, hash, revision from manifest', (
  select string_agg(
    format($$ select '%1$s/' || id || '.json', hash, revision from %1$s $$, name), 'union all')
  from unnest(array['songs', 'lyrics', 'setlists', 'autoturn', 'audio']) as name
), 'the manifest lists exactly what the tables hold, even where kinds share an id');

-- Malformed input
select is(tests.save(bad, tests.change(what)), 'invalid saved', what || ' is refused alone')
from (values
  ('an unknown kind', tests.change('bad', kind => 'manifest')),
  ('a change that is no object', '7'),
  ('an id that is no UUID', tests.change('bad', '{"id": "x"}') || '{"id": "x"}'),
  ('content with another id', tests.change('bad', jsonb_build_object('id', tests.id('other')))),
  ('missing content', tests.change('bad') - 'content'),
  ('content that is not JSON', tests.change('bad') || '{"content": "{"}'),
  ('content that is a list', tests.change('bad') || '{"content": "[]"}'),
  ('content with NUL', replace(tests.change('bad', '{"t": "NUL"}')::text, 'NUL', '\\u0000')::jsonb),
  ('content that holds the time', tests.change('bad', '{"updatedAt": "2026-05-01T20:30:00Z"}')),
  ('a deleted flag that is text', tests.change('bad', '{"deleted": "yes"}')),
  ('a missing time', tests.change('bad') - 'updatedAt'),
  ('a time in words', tests.change('bad') || '{"updatedAt": "yesterday"}'),
  ('a day that does not exist', tests.change('bad') || '{"updatedAt": "2026-02-30T20:30:00Z"}')
) as cases (what, bad);
select throws_ok(format('select save_records(%L)', bad), 'PT400', null, 'changes must be a list')
from unnest(array[null, '{}', '"[]"']) as bad;

-- Sizes
select is(tests.save(variadic array_agg(tests.change('batch' || n))),
  trim(repeat('saved ', 200)), 'a call takes 200 changes') from generate_series(1, 200) as n;
select throws_ok(
  $$ select tests.save(variadic array_agg(tests.change('n' || n))) from generate_series(1, 201) n $$,
  'PT400', null, 'and refuses 201');
select is(
  tests.save(
    tests.change('fits', tests.padded_to(bytes), kind => kind),
    tests.change('too big', tests.padded_to(bytes + 1), kind => kind)),
  'saved tooLarge', format('%s: at most %s bytes', kind, bytes))
from (values ('song', 65536), ('setlist', 65536), ('autoturn', 65536), ('audio', 65536),
  ('lyrics', 4194304)) as cases (kind, bytes);

-- Counts
reset role;
insert into manifest
select tests.id('foxes'), gen_random_uuid(), 'song', '', '', '', false, n, now(), 512
from generate_series(1, 9999) as n;
call tests.act_as('foxes', 'laptop');
select is(tests.save(tests.change('last'), tests.change('extra')), 'saved tooMany',
  'a library holds 10,000 songs');
select is(
  tests.save(tests.change('last', '{"v": 2}', '{}'), tests.change('extra', kind => 'setlist')),
  'saved saved', 'a full library takes edits and other kinds');
select is(tests.save(tests.change('last', '{"deleted": true}', '{"v": 2}'), tests.change('extra')),
  'saved saved', 'a delete makes room');
select is(tests.save(tests.change('last', '{}', '{"deleted": true}')), 'tooMany',
  'a restored song counts again');

-- The quota
reset role;
update private.bands set record_quota_bytes = 2000 where id = tests.id('hares');
call tests.act_as('hares', 'tablet');
select is(
  tests.save(
    tests.change('a', tests.padded_to(1000)), tests.change('b', tests.padded_to(1001)),
    tests.change('c', tests.padded_to(1000)), tests.change('d', '{"deleted": true}')),
  'saved storageFull saved storageFull', 'records and tombstones stop at the quota');
reset role;
update private.bands set record_quota_bytes = 0 where id = tests.id('hares');
call tests.act_as('hares', 'tablet');
select is(
  tests.save(tests.change('a', tests.padded_to(1000) || '{"deleted": true}', tests.padded_to(1000))),
  'saved', 'a band over its quota can still delete');

-- Conflict copies at a full quota
select is(
  tests.save(
    tests.change('copy', jsonb_build_object('conflictOf', tests.id('c'))),
    tests.change('c', '{"v": 2}', tests.padded_to(1000))),
  'storageFull storageFull', 'a record is rejected with its new conflict copy');
select is(
  tests.save(
    tests.change('copy', jsonb_build_object('conflictOf', tests.id('c'))),
    tests.change('c', '{"v": 2}', '{"v": 0}')),
  'storageFull storageFull', 'that rejection takes precedence over an outdated baseHash');
select is(
  tests.save(
    tests.change('copy', jsonb_build_object('conflictOf', tests.id('c'), 'deleted', true)),
    tests.change('c', '{"v": 2}', tests.padded_to(1000))),
  'storageFull saved', 'a deleted conflict copy does not block its original');

select * from finish();
rollback;
