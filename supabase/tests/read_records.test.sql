begin;
\ir support.psql
select no_plan();

call tests.add_band('owls', 'phone');
call tests.add_band('foxes', 'laptop');
call tests.act_as('owls', 'phone');
call tests.save_each_kind('a');
select array_agg(revision) as revisions from manifest \gset
select revision as first_revision from manifest where kind = 'song' \gset

select is(json_array_length(read_records(:'revisions')), 5, 'returns records of every kind');
select is(read_records(array[:first_revision])::jsonb,
  (select jsonb_build_array(jsonb_build_object('revision', revision, 'record', record, 'history', null))
    from songs),
  'returns the whole record, without its history');

select is(tests.save(tests.change('a', '{"v": 1}', '{}')), 'saved', 'the song is replaced');
select is(read_records(array[:first_revision])::jsonb, '[]', 'omits a replaced revision');
select is(read_records(array(select revision from songs), true)::jsonb -> 0 -> 'history',
  jsonb_build_array(jsonb_build_object('revision', :first_revision, 'hash', tests.sha(tests.content('a')))),
  'include_history adds the replaced version');

select count(tests.save(tests.change('a', jsonb_build_object('v', v + 1), jsonb_build_object('v', v))))
from generate_series(1, 12) as v \gset
select is((select jsonb_array_length(history) from manifest where kind = 'song'), 10,
  'history holds at most 10 versions');
select is((select history -> 0 ->> 'hash' from manifest where kind = 'song'),
  tests.sha(tests.content('a', '{"v": 12}')), 'history is ordered newest first');

select throws_ok(format('select read_records(%s)', argument), 'PT400', null, 'rejects ' || argument)
from unnest(array['null', 'array_fill(1, array[2001])']) as argument;

call tests.act_as('foxes', 'laptop');
select is(read_records(:'revisions')::jsonb, '[]', 'returns no record of another band');

select * from finish();
rollback;
