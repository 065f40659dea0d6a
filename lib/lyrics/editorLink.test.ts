import { createEditorLink } from '@/lib/lyrics/editorLink';

function start() {
  const send = jest.fn();
  const onBody = jest.fn();
  const link = createEditorLink({ storedBody: 'stored', channel: 'ours', onBody });
  const restart = () => link.receive({ type: 'lyrics-waiting' }, send);
  const report = (payload) =>
    link.receive({ type: 'lyrics-body', payload: { channel: 'ours', ...payload } }, send);
  restart();
  return { send, onBody, restart, report, read: () => link.readBody(send) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads the stored body while the page is still opening', async () => {
  await expect(start().read()).resolves.toBe('stored');
});

it('takes neither a respelt document nor an undone edit for a change', () => {
  const { report, onBody } = start();
  ['respelt', 'edited', 'respelt'].forEach((body) => report({ body }));
  expect(onBody.mock.calls.flat()).toEqual(['stored', 'edited', 'stored']);
});

it('ignores a body that comes from another window', () => {
  const { report, onBody } = start();
  report({ body: 'forged', channel: 'theirs' });
  expect(onBody).not.toHaveBeenCalled();
});

it('answers a read from its own copy when the page restarts meanwhile', async () => {
  const { report, read, restart } = start();
  ['stored', 'edited'].forEach((body) => report({ body }));
  const reading = read();
  restart();
  await expect(reading).resolves.toBe('edited');
});

it('refuses to pass off an older copy when the page does not answer', async () => {
  const { report, read } = start();
  report({ body: 'stored' });
  const reading = read();
  jest.runAllTimers();
  await expect(reading).rejects.toThrow('nothing was saved');
});
