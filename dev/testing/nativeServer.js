// A scripted server for screen tests under jest-expo. The tests in lib/ use the local emulator.
const { AccountError } = require('@/lib/account/accountError');
const { rejectOnAbort } = require('@/lib/supabase/timeouts');
const { accountPlatform } = require('@/services/accountPlatform');

/** Makes the app call `methods` instead of the exports of `lib/supabase`. */
function mockServerApi(methods) {
  const api = {
    fetchRecoveryCodeId: () => Promise.reject(new AccountError('unreachable')),
    withBandClient: ({ signal }, call) =>
      rejectOnAbort(call({}), signal, new AccountError('cancelled')),
    ...methods,
  };
  jest.spyOn(accountPlatform, 'loadServerApi').mockResolvedValue({ api, settings: {} });
  return api;
}

const createPendingPromise = () => new Promise(() => undefined);

module.exports = { createPendingPromise, mockServerApi };
