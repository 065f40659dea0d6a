import * as fc from 'fast-check';

import { openStage } from '@/dev/testing/openStage';
import { pageIndexAt } from '@/lib/cues/pageAt';

import { isPageTurn } from './presses';
import { reduceStage } from './reduceStage';
import { lastStepOf } from './stageState';

jest.useFakeTimers();

const TITLES = ['Cued', 'Cut', 'Cued', 'Acoustic', 'Short', 'Wordless', 'Uncued'];
const RUNS = 50;
const ACTIONS_A_RUN = 200;

const of = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const pedalAction = fc.constantFrom('next', 'prev', 'playStop');
const settings = fc.record({
  autoTurnEnabled: fc.constantFrom(true, true, false),
  stageGuard: fc.boolean(),
  muted: fc.boolean(),
  isTwoSwitch: fc.boolean(),
});
const anyAction = (songs) =>
  fc.oneof(
    {
      weight: 16,
      arbitrary: of('press', { action: pedalAction, by: fc.constantFrom('foot', 'hand') }),
    },
    { weight: 16, arbitrary: of('tick', { byMs: fc.integer({ min: -200, max: 9000 }) }) },
    { weight: 4, arbitrary: of('loaded', { durationMs: fc.constant(25_000) }) },
    of('hold', { action: pedalAction }),
    fc.oneof(of('ended'), of('interrupted'), of('failed')),
    of('jump', { index: fc.integer({ min: -1, max: TITLES.length }) }),
    of('request', { song: fc.constantFrom(...songs) }),
    of('measured', { stepCounts: fc.array(fc.integer({ min: 1, max: 3 }), { maxLength: 3 }) }),
    of('settings', { settings }),
  );

/** Each rule is when it applies, and what must then hold. */
function rules(before, action, after) {
  const isSameVisit = after.song === before.song;
  const [wasPlaying, isPlaying] = [before, after].map(({ transport }) => transport === 'playing');
  const cuedPage = ({ song, positionMs }) => pageIndexAt(song.cuesMs ?? [], positionMs);
  const isTick = action.type === 'tick';
  const hasCuePassed =
    isTick && before.settings.autoTurnEnabled && cuedPage(after) > cuedPage(before);
  const isWithin = (value, last) => Number.isInteger(value) && value >= 0 && value <= last;

  return {
    'the place exists': [
      true,
      isWithin(after.index, TITLES.length - 1) &&
        isWithin(after.page, after.song.pages.length - 1) &&
        isWithin(after.step, lastStepOf(after, after.page)),
    ],
    'the song is the set’s item': [!after.beforeRequest, after.song.title === TITLES[after.index]],
    'only a press starts a track': [isPlaying && !wasPlaying, action.type === 'press'],
    'only a playable song on show plays': [
      isPlaying,
      after.view === 'song' && ['loading', 'ready'].includes(after.track),
    ],
    'a stopped song has no pending press': [after.view === 'song' && !isPlaying, !after.firstPress],
    'a song opens stopped': [!isSameVisit, after.transport === 'stopped'],
    'stopped is rewound': [after.transport === 'stopped', after.positionMs === 0],
    'a press moves one song at most': [
      action.type === 'press',
      Math.abs(after.index - before.index) <= 1,
    ],
    'the clock changes neither song nor transport': [
      isTick,
      isSameVisit && after.transport === before.transport,
    ],
    'a page turn changes neither song, view nor transport': [
      action.by === 'foot' && isPageTurn(before, action.action),
      isSameVisit && after.view === before.view && after.transport === before.transport,
    ],
    'a cue applies the formula': [hasCuePassed, after.page === cuedPage(after)],
    'between cues the page holds': [isTick && !hasCuePassed, after.page === before.page],
    'previous never leaves a playing song': [wasPlaying && action.action === 'prev', isSameVisit],
    'one press never cuts a guarded track': [
      wasPlaying && before.settings.stageGuard && action.by === 'foot' && !before.firstPress,
      isPlaying,
    ],
  };
}

test('10,000 random presses, taps and ticks break no rule', async () => {
  const { stage, library } = await openStage(TITLES);
  const timedAction = fc.tuple(anyAction(library.list('song')), fc.nat(1500));
  const timedActions = fc.array(timedAction, {
    minLength: ACTIONS_A_RUN,
    maxLength: ACTIONS_A_RUN,
  });
  const timesApplied = {};

  const holds = fc.property(settings, fc.noBias(timedActions), (startSettings, actions) => {
    let state = { ...stage.state(), settings: startSettings };
    let at = 0;
    for (const [drawn, afterMs] of actions) {
      at += afterMs;
      const positionMs = state.positionMs + (drawn.byMs ?? 0);
      const action = { ...drawn, at, positionMs, pages: state.song.pages };
      const after = reduceStage(Object.freeze(state), action, stage.read);
      for (const [rule, [applies, isKept]] of Object.entries(rules(state, action, after))) {
        timesApplied[rule] = (timesApplied[rule] ?? 0) + Number(applies);
        if (applies && !isKept) throw new Error(`Broken: ${rule}`);
      }
      state = after;
    }
  });

  fc.assert(holds, { seed: 3, numRuns: RUNS, endOnFailure: true });
  expect(Object.entries(timesApplied).filter(([, times]) => times < 30)).toEqual([]);
});
