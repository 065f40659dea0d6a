-- A deleted account's username is free again, so it cannot prove who owns a library that a device
-- has kept. The device stores a keyed digest of the password, which is useless without the server.

-- Always exactly one row.
create table private.password_digest_key (
  id boolean primary key default true check (id),
  secret bytea not null default extensions.gen_random_bytes(32)
);
insert into private.password_digest_key default values;

-- `account_id` must be deleted, or be the caller's own after a fresh password sign-in. Otherwise a
-- stored digest could be used to guess a live password without Auth's rate limit.
create function public.digest_password(account_id uuid, password text) returns text
language plpgsql stable security definer set search_path = '' as $$
begin
  if private.require_band() is not distinct from account_id then
    perform private.require_fresh_sign_in();
  elsif exists (select from auth.users where id = account_id) then
    raise exception 'account_id belongs to another existing account.' using errcode = 'PT409';
  end if;
  return (
    select encode(extensions.hmac(convert_to(account_id || password, 'UTF8'), secret, 'sha256'), 'hex')
    from private.password_digest_key);
end $$;

revoke all on function public.digest_password from public, anon, service_role;
grant execute on function public.digest_password to authenticated;
