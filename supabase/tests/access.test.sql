-- Who can reach a band's rows, tracks and functions. Tables and functions come from the catalogue,
-- so a new one is covered without being named here.
begin;
\ir support.psql
select no_plan();

create view tests.band_calls as
  select format('select public.%I(%s)', proname,
    array_to_string(array_fill('null'::text, array[pronargs - pronargdefaults]), ', ')) as statement
  from pg_proc
  where pronamespace = 'public'::regnamespace and proname <> 'redeem_recovery_code'
    and has_function_privilege('authenticated', oid, 'execute');
grant select on tests.band_calls, tests.public_tables to anon, authenticated;

create function tests.reaches_no_track(who text) returns setof text language plpgsql as $$
begin
  return next is_empty($q$ select name from storage.objects $q$, who || ' sees no track');
  return next throws_ok($q$ call tests.upload(tests.track_key('owls', 'new')) $q$,
    '42501', null, who || ' cannot upload');
  update storage.objects set metadata = '{}';
  return next ok(not found, who || ' changes no track');
  delete from storage.objects;
  return next ok(not found, who || ' removes no track');
end $$;

create function tests.reads_no_row(who text) returns setof text language sql as $$
  select is(tests.rows_of('owls', name), 0, format('%s reads nothing in %s', who, name))
  from tests.public_tables
$$;

create function tests.is_shut_out(who text) returns setof text language sql as $$
  select tests.reads_no_row(who)
  union all select tests.reaches_no_track(who)
  union all select throws_ok(statement, 'PT401', null, format('%s cannot %s', who, statement))
  from tests.band_calls
$$;

create function tests.plan_for(relation regclass) returns text language plpgsql as $$
declare
  query_plan text;
begin
  execute format('explain (format json) table %s', relation) into query_plan;
  return query_plan;
end $$;

call tests.add_band('owls', 'phone', 'signed out', 'timed out');
call tests.add_band('foxes', 'laptop');
call tests.act_as('owls', 'phone');
call tests.save_each_kind('tide');
call tests.upload(tests.track_key('owls', 'tide'));

select set_eq('select name::text from tests.public_tables',
  array['songs', 'lyrics', 'setlists', 'autoturn', 'audio', 'manifest'], 'the tables exist');
select isnt(tests.rows_of('owls', name), 0, format('a band reads its own %s', name))
from tests.public_tables;
select throws_ok(format(statement, name), '42501', null, 'a band cannot ' || format(statement, name))
from tests.public_tables, unnest(array[
  'insert into %s default values', 'update %s set hash = hash', 'delete from %s', 'truncate %s'
]) as statement;

call tests.act_as_anon();
select throws_ok(format('table %s', name), '42501', null, format('anon cannot read %s', name))
from tests.public_tables;
select throws_ok(statement, '42501', null, 'anon cannot ' || statement) from tests.band_calls;
select tests.reaches_no_track('anon');

call tests.act_as('owls', 'phone');
select issue_recovery_code() ->> 'id' as code_id \gset

call tests.act_as('foxes', 'laptop');
select tests.reads_no_row('another band');
select tests.reaches_no_track('another band');
select is(read_changes() -> 'entries', '[]', 'another band has a manifest of its own');
select ok(storage_usage() @> '{"trackBytes": 0, "recordBytes": 0}', 'and its own usage');
select is(recovery_code_status() ->> 'id', null, 'and its own recovery code');
select is(tests.save(tests.change('tide', jsonb_build_object('band_id', tests.id('owls')))),
  'saved', 'and its own record under the same id');
select is(sign_out_other_devices(), '{"ended": 0}', 'and signs out only its own devices');

call tests.act_as('owls', 'laptop');
select tests.is_shut_out('a token with another band''s session');
call tests.act_as('owls', null);
select tests.is_shut_out('a token with no session');

reset role;
delete from auth.sessions where id = tests.id('signed out');
update auth.sessions set not_after = now() - interval '1 second' where id = tests.id('timed out');
call tests.act_as('owls', 'signed out');
select tests.is_shut_out('an ended session');
call tests.act_as('owls', 'timed out');
select tests.is_shut_out('a session past its time');

call tests.act_as('owls', 'phone');
select is((select hash from songs), tests.sha(tests.content('tide')), 'the song is untouched');
select is(storage_usage() -> 'trackBytes', '1000', 'the track is untouched');
select is(recovery_code_status() ->> 'id', :'code_id', 'the recovery code is untouched');

select ok(query_plan ~ 'InitPlan' and query_plan !~ 'signed_in_band',
  format('reading %s looks the session up once', name))
from (table tests.public_tables union all select 'storage.objects') as guarded,
  tests.plan_for(name) as query_plan;

select * from finish();
rollback;
