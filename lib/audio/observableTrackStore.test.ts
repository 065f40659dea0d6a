import { observeTrackStore } from './observableTrackStore';

test.each(['keep', 'remove'])('notifies once %s has finished', async (method) => {
  const events = [];
  const store = observeTrackStore({
    [method]: () => Promise.resolve().then(() => events.push(method)),
  });
  store.subscribe(() => events.push('notified'));
  await store[method]('hash');
  expect(events).toEqual([method, 'notified']);
});

test('passes a write error on to the caller', async () => {
  const store = observeTrackStore({ keep: () => Promise.reject(new Error('Disk full')) });
  await expect(store.keep('hash')).rejects.toThrow('Disk full');
});
