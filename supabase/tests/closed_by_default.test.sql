-- The app's key is public, so whatever `anon` may do, anyone may do. These rules hold for the whole
-- schema: a migration that forgets one fails here, and the failure names what it left open.
begin;
create extension if not exists pgtap with schema extensions;
select plan(10);

create temporary view unguarded_tables as
  select relname::text from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relrowsecurity;

create temporary view relations_open_to_anon as
  select relname::text from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')
    and (has_any_column_privilege('anon', oid, 'select, insert, update')
      or has_table_privilege('anon', oid, 'delete, truncate'));

create temporary view functions_open_to_anon as
  select proname::text from pg_proc
  where pronamespace = 'public'::regnamespace and has_function_privilege('anon', oid, 'execute');

select is_empty('select * from unguarded_tables', 'every table in public has row-level security');
select is_empty('select * from relations_open_to_anon', 'anon can use no table or view in public');
select set_eq(
  'select * from functions_open_to_anon', array['redeem_recovery_code'],
  'anon can redeem a recovery code, and execute nothing else in public');
select is_empty($$
  select role from unnest(array['anon', 'authenticated']) as role
  where has_schema_privilege(role, 'private', 'usage')
$$, 'no caller can name anything in private');
select set_eq($$
  select proname::text from pg_proc
  where pronamespace = 'private'::regnamespace
    and has_function_privilege('authenticated', oid, 'execute')
$$, array['signed_in_band'], 'the one open function in private is the one that policies call');
select is_empty($$
  select proname from pg_proc
  where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
    and (proconfig @> array['search_path=""']) is not true
$$, 'every function empties its search path');
select is_empty($$
  select proname from pg_proc
  where pronamespace = 'private'::regnamespace and prorettype = 'trigger'::regtype and not prosecdef
$$, 'every trigger runs as its owner, since the roles of Auth and Storage cannot reach private');

-- The rules must notice the mistakes that they exist for.
create table public.careless_table (id int);
grant select on public.careless_table to anon;
create function public.careless_function() returns int language sql as 'select 1';
grant execute on function public.careless_function() to public;

select ok('careless_table' in (table unguarded_tables), 'a table without security is noticed');
select ok('careless_table' in (table relations_open_to_anon), 'a grant to anon is noticed');
select ok('careless_function' in (table functions_open_to_anon), 'an open function is noticed');

select * from finish();
rollback;
