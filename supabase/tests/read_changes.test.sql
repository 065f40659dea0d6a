begin;
\ir support.psql
select no_plan();

create function tests.names_in(page jsonb) returns text language sql as $$
  select coalesce(string_agg(name, ' ' order by place), '')
  from jsonb_array_elements(page -> 'entries') with ordinality as entries (entry, place)
  join unnest(array['a', 'b', 'c', 'd', 'e']) as name on tests.id(name)::text = entry ->> 'id'
$$;

call tests.add_band('owls', 'phone');
call tests.add_band('foxes', 'laptop');
call tests.act_as('foxes', 'laptop');
call tests.save_each_kind('a');
call tests.act_as('owls', 'phone');

select is(read_changes(),
  '{"entries": [], "more": false, "revision": 0, "purgeRevision": 0,
    "restoredRevision": null, "liveCount": 0}',
  'a new band has nothing');

select save_records(jsonb_build_array(tests.change('a'), tests.change('b'), tests.change('c')))
  -> 'revision' as saved \gset
select is(read_changes(:saved), jsonb_build_object(
  'entries', '[]'::jsonb, 'more', false, 'revision', :saved, 'purgeRevision', 0,
  'restoredRevision', null, 'liveCount', 3),
  'one call says that nothing changed');
select ok(:saved < 2 ^ 53, 'a revision is a safe integer in JavaScript');
select is(read_changes(:saved - 1) -> 'entries', jsonb_build_array(jsonb_build_object(
  'kind', 'song', 'id', tests.id('c'), 'path', 'songs/' || tests.id('c') || '.json',
  'hash', tests.sha(tests.content('c')), 'updatedAt', '2026-05-01T20:30:00.000+01:00',
  'deleted', false, 'revision', :saved, 'receivedAt', now(), 'sizeBytes', 512)),
  'or gives only what changed');

-- Paging
select read_changes(0, 2) as page \gset
select is(tests.names_in(:'page'), 'a b', 'a page holds the oldest changes');
select ok(:'page'::jsonb @> '{"more": true}', 'and says that more follow');
select ok(read_changes(0, 3) @> '{"more": false}', 'a last page that is full says that none do');
select is(tests.save(tests.change('a', '{"deleted": true}', '{}')), 'saved', 'a write between pages');
select read_changes((:'page'::jsonb ->> 'revision')::bigint, 2) as page \gset
select is(tests.names_in(:'page'), 'c a', 'is on the next page, and pushes nothing off it');
select ok(:'page'::jsonb @> '{"more": false, "restoredRevision": null}', 'which ends the listing');
select is(:'page'::jsonb -> 'liveCount', '2', 'liveCount excludes tombstones');
select throws_ok(format('select read_changes(%s)', bad), 'PT400', null, bad || ' is refused')
from unnest(array['-1', 'null', '0, 0', '0, 5001', '0, null']) as bad;

-- Purging
select revision as tombstone from manifest where deleted \gset
select is(tests.save(tests.change('a', kind => 'lyrics')), 'saved', 'lyrics share a tombstone''s id');
reset role;
delete from manifest where band_id = tests.id('owls') and deleted;
select is(tests.rows_of('owls', 'songs'), 2, 'purging an entry removes its record');
select is(tests.rows_of('owls', 'lyrics'), 1, 'but not one of another kind');
select is(tests.rows_of('foxes', 'songs'), 1, 'or of another band');
call tests.act_as('foxes', 'laptop');
select is(read_changes() -> 'purgeRevision', '0', 'whose purge revision stays');
call tests.act_as('owls', 'phone');
select is(read_changes(:saved) -> 'purgeRevision', :'tombstone',
  'the purge revision is that of the newest entry purged');

-- A restore from a backup
select read_changes() -> 'revision' as backed_up \gset
savepoint backup;
select save_records(jsonb_build_array(tests.change('d'))) -> 'revision' as forgotten \gset
rollback to backup;
select is(read_changes(:forgotten) -> 'restoredRevision', :'backed_up',
  'a device ahead of the server gets the revision of the backup');
select is(tests.save(tests.change('e'), tests.change('f')), 'saved saved', 'others write again');
select is(read_changes(:forgotten) -> 'restoredRevision', :'backed_up', 'and the device is still told');
select is(read_changes(:backed_up, known_revision => :forgotten) -> 'restoredRevision', :'backed_up',
  'a lost known_revision is detected when since is valid');
select is(read_changes(:backed_up) -> 'restoredRevision', 'null', 'a device that lost nothing is not');

select * from finish();
rollback;
