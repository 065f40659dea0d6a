begin;
\ir support.psql
select plan(7);

call tests.add_band('owls', 'owls phone');
call tests.add_band('larks', 'larks phone');
update private.settings set page_fetch_limit = 2 where id;

call tests.act_as('owls', 'owls phone');
select results_eq(
  'select public.claim_page_fetch() from generate_series(1, 3)', array[true, true, false],
  'requests are allowed up to page_fetch_limit');

call tests.act_as('larks', 'larks phone');
select ok(public.claim_page_fetch(), 'each band has its own count');

reset role;
update private.page_fetch_windows set started_at = now() - interval '9 minutes'
where band_id = tests.id('owls');
call tests.act_as('owls', 'owls phone');
select ok(not public.claim_page_fetch(), 'the limit holds until the window ends');

reset role;
update private.page_fetch_windows set started_at = now() - interval '10 minutes'
where band_id = tests.id('owls');
call tests.act_as('owls', 'owls phone');
select ok(public.claim_page_fetch(), 'the count restarts after 10 minutes');

call tests.act_as('owls', 'signed-out phone');
select is(tests.code_of('select public.claim_page_fetch()'), 'PT401', 'an ended session is rejected');

call tests.act_as_anon();
select is(tests.code_of('select public.claim_page_fetch()'), '42501', 'anon is rejected');

reset role;
delete from auth.users where id = tests.id('owls');
select is(tests.rows_of('owls', 'private.page_fetch_windows'), 0, 'the count is deleted with its band');

select * from finish();
rollback;
