-- The recovery code, which stands in for a reset e-mail.

create extension if not exists pgcrypto with schema extensions;

create table private.recovery_codes (
  band_id uuid primary key references private.bands on delete cascade,
  -- Lets a device ask whether its code is still the band's, without sending the code.
  id uuid not null default gen_random_uuid(),
  code_hash bytea not null unique,
  issued_at timestamptz not null default now()
);

-- Forgives case, spacing, dashes and letters typed for the digits that they look like. A fast hash
-- is enough, since 100 random bits cannot be searched.
create function private.recovery_code_hash(code text) returns bytea
language sql stable set search_path = '' as $$
  select sha256(convert_to(
    translate(upper(regexp_replace(normalize(code, nfkc), '[^0-9A-Za-z]', '', 'g')), 'OIL', '011'),
    'UTF8'))
$$;

-- Twenty characters of Crockford's base 32, five bits each, in groups of four.
create function private.random_recovery_code() returns text
language sql set search_path = '' as $$
  select string_agg(
    substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', get_byte(bytes, place) % 32 + 1, 1),
    case when place % 4 = 0 then '-' else '' end
    order by place)
  from extensions.gen_random_bytes(20) as bytes, generate_series(0, 19) as place
$$;

create function private.replace_recovery_code(band uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  code constant text := private.random_recovery_code();
  issued private.recovery_codes;
begin
  delete from private.recovery_codes where band_id = band;
  insert into private.recovery_codes (band_id, code_hash)
  values (band, private.recovery_code_hash(code))
  returning * into issued;
  return jsonb_build_object('code', code, 'id', issued.id, 'issuedAt', issued.issued_at);
end $$;

create function public.issue_recovery_code() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  band constant uuid := private.lock_account();
begin
  perform private.require_fresh_sign_in();
  return private.replace_recovery_code(band);
end $$;

create function public.recovery_code_status() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  band constant uuid := private.require_band();
  issued private.recovery_codes;
begin
  select * into issued from private.recovery_codes where band_id = band;
  return jsonb_build_object('id', issued.id, 'issuedAt', issued.issued_at);
end $$;

-- A wrong try writes nothing and locks nothing, so no number of them can block the right code.
create function public.redeem_recovery_code(address text, code text, new_password text)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  offered_hash constant bytea := private.recovery_code_hash(code);
  band uuid;
begin
  if (char_length(new_password) >= 8 and octet_length(new_password) <= 72) is not true then
    raise exception 'A password has at least 8 characters and at most 72 bytes.'
      using errcode = 'PT422';
  end if;

  -- Found by the code, so a wrong one takes the same steps whether or not the name exists.
  select band_id into band from private.recovery_codes where code_hash = offered_hash;
  select id into band from auth.users where id = band and email = lower(address) for no key update;
  -- Looked for again under the lock: of two devices with one code, only the first finds it.
  delete from private.recovery_codes where band_id = band and code_hash = offered_hash;
  if not found then
    raise exception 'Wrong band username or recovery code.' using errcode = 'PT404';
  end if;

  -- Cost 10 is Auth's own. It would hash a dearer one again, which would cancel the new code.
  update auth.users
  set encrypted_password = extensions.crypt(new_password, extensions.gen_salt('bf', 10)),
    updated_at = now()
  where id = band;
  perform private.end_sessions(band);
  return private.replace_recovery_code(band);
end $$;

-- Part of Auth's own transaction, so the old code dies even if the app never asks for a new one.
create function private.cancel_recovery_code() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.recovery_codes where band_id = new.id;
  return null;
end $$;

create trigger cancel_recovery_code after update on auth.users
  for each row when (new.encrypted_password is distinct from old.encrypted_password)
  execute function private.cancel_recovery_code();

revoke all on function
  private.recovery_code_hash, private.random_recovery_code,
  private.replace_recovery_code, private.cancel_recovery_code
  from public;
revoke all on function
  public.issue_recovery_code, public.recovery_code_status, public.redeem_recovery_code
  from public, anon, service_role;
grant execute on function public.issue_recovery_code, public.recovery_code_status to authenticated;
-- A device whose sign-in has ended may still send its old token.
grant execute on function public.redeem_recovery_code to anon, authenticated;
