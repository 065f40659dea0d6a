begin;
\ir support.psql
select no_plan();

create view tests.band_tables as
  select attrelid::regclass as name from pg_attribute join pg_class on pg_class.oid = attrelid
  where attname = 'band_id' and relkind in ('r', 'v');

create function tests.is_not_fresh(who text) returns setof text language sql as $$
  select throws_ok(format('select %s()', name), 'PT403', null, format('%s cannot %s', who, name))
  from unnest(array['issue_recovery_code', 'delete_account']) as name
$$;

call tests.add_band('owls', 'phone', 'old phone', 'tablet');
call tests.add_band('foxes', 'laptop');
insert into auth.audit_log_entries (id, payload)
select gen_random_uuid(), json_build_object('actor_id', tests.id(band))
from unnest(array['owls', 'foxes']) as band;

-- A fresh password sign-in
update auth.sessions
set created_at = now() - interval '301 seconds', updated_at = now(), refreshed_at = now()
where id = tests.id('old phone');
update auth.sessions set created_at = now() - interval '299 seconds' where id = tests.id('phone');
update auth.users set last_sign_in_at = now() where id = tests.id('owls');

call tests.act_as('owls', 'old phone', jsonb_build_object('iat', extract(epoch from now())::bigint));
select tests.is_not_fresh('an old session with a refreshed token');
call tests.act_as('owls', 'phone', '{"amr": [{"method": "otp"}]}');
select tests.is_not_fresh('a session begun without the password');
call tests.act_as('owls', 'phone', '{"amr": [{"method": "password", "timestamp": 1}]}');
select lives_ok('select issue_recovery_code()', 'a password sign-in is fresh for five minutes');

-- Signing other devices out
select is(sign_out_other_devices(), '{"ended": 2}', 'the other sessions end');
select lives_ok('select read_changes()', 'this device stays signed in');
call tests.act_as('owls', 'tablet');
select throws_ok('select read_changes()', 'PT401', null, 'the others do not');

-- Deleting the account
call tests.act_as('foxes', 'laptop');
call tests.save_each_kind('tide');
call tests.upload(tests.track_key('foxes', 'tide'));
select renew_track(tests.sha('tide')) \gset
select claim_page_fetch() \gset
select lives_ok('select issue_recovery_code()', 'another band is still signed in');

call tests.act_as('owls', 'phone');
call tests.save_each_kind('tide');
call tests.upload(tests.track_key('owls', 'tide'), 0);
select claim_page_fetch() \gset
select throws_ok('select delete_account()', 'PT409', null, 'a track, even an empty one, stops it');
select is(tests.rows_of('owls', 'manifest'), 5, 'and nothing is deleted');
delete from storage.objects;
select lives_ok('select delete_account()', 'with its tracks gone, the account is deleted');
select throws_ok('select read_changes()', 'PT401', null, 'its devices get no empty manifest');

reset role;
select is(tests.rows_of('owls', name), 0, format('nothing is left in %s', name))
from tests.band_tables;
select isnt(tests.rows_of('foxes', name), 0, format('another band keeps its %s', name))
from tests.band_tables;
select is_empty($$
  select id from auth.users where id = tests.id('owls')
  union all select id from auth.sessions where user_id = tests.id('owls')
$$, 'the login and its sessions are gone');
select set_eq($$
  select band from auth.audit_log_entries, unnest(array['owls', 'foxes']) as band
  where payload ->> 'actor_id' = tests.id(band)::text
$$, array['foxes'], 'and so are its lines in Auth''s log');
select throws_ok($$ call tests.upload(tests.track_key('owls', 'late')) $$,
  '42501', 'This band account does not exist.', 'Storage cannot finish an upload begun before');
select lives_ok($$ call tests.add_band('owls', 'new phone') $$, 'the name is free again');

select * from finish();
rollback;
