-- The rate limit of the `fetch-lyrics` Edge Function: requests per band in a 10-minute window.
alter table private.settings
  add column page_fetch_limit int not null default 60 check (page_fetch_limit >= 0);

create table private.page_fetch_windows (
  band_id uuid primary key references private.bands on delete cascade,
  started_at timestamptz not null default now(),
  request_count int not null default 1
);

-- Counts one request, and returns whether it is within the limit. The upsert locks the band's row,
-- so concurrent requests get distinct counts.
create function public.claim_page_fetch() returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  band constant uuid := private.require_band();
  new_count int;
begin
  delete from private.page_fetch_windows
  where band_id = band and started_at <= now() - interval '10 minutes';

  insert into private.page_fetch_windows as windows (band_id) values (band)
  on conflict (band_id) do update set request_count = windows.request_count + 1
  returning request_count into new_count;

  return new_count <= (select page_fetch_limit from private.settings);
end $$;

revoke all on function public.claim_page_fetch from public, anon, service_role;
grant execute on function public.claim_page_fetch to authenticated;
