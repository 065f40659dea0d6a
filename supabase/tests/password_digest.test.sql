begin;
\ir support.psql
select no_plan();

call tests.add_band('owls', 'phone', 'old phone');
call tests.add_band('foxes', 'laptop');
update auth.sessions set created_at = now() - interval '1 hour' where id = tests.id('old phone');

call tests.act_as('owls', 'phone');
select digest_password(tests.id('owls'), 'right') as stored_digest \gset

call tests.act_as('owls', 'old phone');
select throws_ok($$ select digest_password(tests.id('owls'), 'guess') $$, 'PT403', null,
  'an old session cannot test passwords of its own account');

call tests.act_as('foxes', 'laptop');
select throws_ok($$ select digest_password(tests.id('owls'), 'guess') $$, 'PT409', null,
  'another band cannot test passwords of an existing account');
select isnt(digest_password(tests.id('foxes'), 'right'), :'stored_digest',
  'one password has a different digest for each account');

call tests.act_as('owls', 'phone');
select delete_account() \gset
call tests.act_as('foxes', 'laptop');
select is(digest_password(tests.id('owls'), 'right'), :'stored_digest',
  'the password of a deleted account reproduces its digest');
select isnt(digest_password(tests.id('owls'), 'wrong'), :'stored_digest',
  'another password does not');

select * from finish();
rollback;
