begin;
\ir support.psql
select no_plan();

create function tests.redeeming(band text, code text, password text default 'second password')
returns text language sql as $$
  select format('select redeem_recovery_code(%L, %L, %L)', tests.address(band), code, password)
$$;

create function tests.has_password(band text, password text) returns boolean
language sql security definer as $$
  select encrypted_password = crypt(password, encrypted_password)
  from auth.users where id = tests.id(band)
$$;

-- The code itself
create table tests.codes as
  select private.random_recovery_code() as code from generate_series(1, 2000);
select is_empty($$
  select code from tests.codes where code !~ '^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){4}$'
$$, 'a code is five groups of four, without I, L, O or U');
select is(count(distinct code)::int, 2000, 'no code comes twice') from tests.codes;
select is(count(distinct (place, substr(replace(code, '-', ''), place, 1)))::int, 20 * 32,
  'each of the 20 places takes all 32 characters, which makes 100 bits')
from tests.codes, generate_series(1, 20) as place;
select is(private.recovery_code_hash(typed), private.recovery_code_hash('01AB-1XYZ'),
  format('"%s" is understood', typed))
from unnest(array['01ab1xyz', ' 01 AB  1XYZ ', 'OIAB-lXYZ', '01AB–1XYZ', '０１ＡＢ　１ＸＹＺ']) as typed;

call tests.add_band('owls', 'phone', 'tablet');
call tests.add_band('foxes', 'laptop');
insert into auth.refresh_tokens (id, token, user_id, session_id)
values (-1, 'the tablet''s token', tests.id('owls'), tests.id('tablet'));

-- Issuing
call tests.act_as('foxes', 'laptop');
select issue_recovery_code() ->> 'code' as foxes_code \gset
call tests.act_as('owls', 'phone');
select is(recovery_code_status(), '{"id": null, "issuedAt": null}', 'a band starts with no code');
select issue_recovery_code() as replaced \gset
select issued, issued ->> 'code' as code from issue_recovery_code() as issued \gset
call tests.act_as('owls', 'tablet');
select is(recovery_code_status(), :'issued'::jsonb - 'code', 'any device learns which is current');
select isnt(recovery_code_status() -> 'id', :'replaced'::jsonb -> 'id', 'and which is not');

reset role;
select is(code_hash, sha256(replace(:'code', '-', '')::bytea), 'it is stored hashed')
from private.recovery_codes where band_id = tests.id('owls');
select columns_are('private', 'recovery_codes', array['band_id', 'id', 'code_hash', 'issued_at'],
  'and in no other form');

-- Refusals
call tests.act_as_anon();
select throws_ok(tests.redeeming(band, code), 'PT404', 'Wrong band username or recovery code.',
  what || ' gets the one refusal')
from (values
  ('a wrong code', 'owls', '0000-0000-0000-0000-0000'),
  ('an unknown name', 'nobody', :'code'),
  ('no name', null, :'code'),
  ('a replaced code', 'owls', :'replaced'::jsonb ->> 'code'),
  ('another band''s code', 'owls', :'foxes_code'),
  ('most of the code', 'owls', left(:'code', -1)),
  ('an empty code', 'owls', ''),
  ('no code', 'owls', null)
) as cases (what, band, code);
select throws_ok(tests.redeeming(band, :'code', password), 'PT422', null,
  format('a password of %s is refused for %s', what, band))
from unnest(array['owls', 'nobody']) as band, (values
  ('7 characters', 'ééééééé'), ('73 bytes', repeat('é', 36) || 'x'), ('nothing', null)
) as cases (what, password);
select is(count(*)::int, 500, 'a stranger tries 500 codes') from generate_series(1, 500) as guess
where tests.code_of(tests.redeeming('owls', guess::text)) = 'PT404';
select ok(tests.has_password('owls', 'first password'), 'no refusal changed the password');
call tests.act_as('owls', 'tablet');
select lives_ok('select read_changes()', 'or signed a device out');

-- Redeeming
call tests.act_as_anon();
select redeem_recovery_code(tests.address('owls'), lower(replace(:'code', '-', ' ')), repeat('é', 36))
  ->> 'code' as next_code \gset
select ok(tests.has_password('owls', repeat('é', 36)), 'the right code still sets a password');
select throws_ok(tests.redeeming('owls', :'code'), 'PT404', null, 'once');
reset role;
select is_empty($$ select id from auth.sessions where user_id = tests.id('owls') $$,
  'every session has ended');
select is_empty($$ select id from auth.refresh_tokens where user_id::text = tests.id('owls')::text $$,
  'and every refresh token');
select alike(encrypted_password::text, '$2a$10$%', 'the password is hashed as Auth hashes it')
from auth.users where id = tests.id('owls');
call tests.act_as('owls', 'tablet');
select lives_ok(tests.redeeming('owls', :'next_code', '8 chars.'),
  'the replacement works, also from a device that still holds a token');

-- A password change
reset role;
select ok(tests.has_password('foxes', 'first password'), 'another band keeps its password');
update auth.users set last_sign_in_at = now(), encrypted_password = encrypted_password
where id = tests.id('foxes');
call tests.act_as('foxes', 'laptop');
select isnt(recovery_code_status() ->> 'id', null, 'a sign-in leaves the code alone');
reset role;
update auth.users set encrypted_password = crypt('changed', gen_salt('bf', 4))
where id = tests.id('foxes');
call tests.act_as('foxes', 'laptop');
select throws_ok(tests.redeeming('foxes', :'foxes_code'), 'PT404', null,
  'a password change cancels the code, with no call from the app');
select is(recovery_code_status() ->> 'id', null, 'and devices learn that there is none');

select * from finish();
rollback;
