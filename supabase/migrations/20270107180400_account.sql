-- Signing other devices out, and deleting the account.

-- The sign-in is checked after the wait for the lock. So a device that a recovery or a password
-- change is signing out at this moment cannot get one last call in.
create function private.lock_account() returns uuid
language plpgsql set search_path = '' as $$
begin
  perform from auth.users where id = auth.uid() for no key update;
  return private.require_band();
end $$;

-- Goes by when the session began, which refreshing a token does not change. Where Auth says how
-- it began (the `amr` claim), that must have been with the password.
create function private.require_fresh_sign_in() returns void
language plpgsql stable set search_path = '' as $$
begin
  perform from auth.sessions
  where id = (auth.jwt() ->> 'session_id')::uuid
    and created_at > now() - interval '5 minutes'
    and (auth.jwt() -> 'amr' @> '[{"method": "password"}]') is not false;
  if not found then
    raise exception 'Sign in with the password again first.' using errcode = 'PT403';
  end if;
end $$;

-- Returns how many ended. A session's refresh tokens go with it.
create function private.end_sessions(band uuid, spared_session uuid default null) returns int
language sql set search_path = '' as $$
  with ended as (
    delete from auth.sessions where user_id = band and id is distinct from spared_session
    returning id
  )
  select count(*) from ended
$$;

-- The SDK's `signOut({ scope: 'others' })` reports success when Auth refuses it, so a device whose
-- own sign-in had ended would tell the band that the others were signed out.
create function public.sign_out_other_devices() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  band constant uuid := private.lock_account();
  this_session constant uuid := auth.jwt() ->> 'session_id';
begin
  return jsonb_build_object('ended', private.end_sessions(band, this_session));
end $$;

create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
declare
  band constant uuid := private.lock_account();
begin
  perform private.require_fresh_sign_in();

  -- Every upload takes this lock too: it is either counted here, or finds the band gone.
  perform from private.bands where id = band for update;
  -- Deleting a track's row from SQL would leave its file behind.
  if (private.stored_tracks(band)).files > 0 then
    raise exception 'Remove the band''s tracks first.' using errcode = 'PT409';
  end if;

  delete from auth.users where id = band;
  -- No foreign key leads to Auth's log, which holds the band's address and IP addresses.
  delete from auth.audit_log_entries where payload ->> 'actor_id' = band::text;
end $$;

revoke all on function private.lock_account, private.require_fresh_sign_in, private.end_sessions
  from public;
revoke all on function public.sign_out_other_devices, public.delete_account
  from public, anon, service_role;
grant execute on function public.sign_out_other_devices, public.delete_account to authenticated;
