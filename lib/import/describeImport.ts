import { countOf, formatLength } from '@/lib/format';

import { clipCues, type ImportItem } from './importItem';
import type { ItemOutcome } from './runImport';

export interface ImportSummary {
  status: 'success' | 'warning' | 'error';
  message: string;
  detail?: string;
}

/** Set if timed lyrics run past the end of their track, which suggests a wrong pairing. */
export function getCueWarning({ lyrics, track, action }: ImportItem): string | undefined {
  const cueCount = clipCues(lyrics, track?.file.facts.durationMs).length;
  if (action.type === 'skip' || !lyrics || cueCount === lyrics.cuesMs.length) return undefined;
  return `The track ends before page ${cueCount + 2}, so auto-turn stops on page ${cueCount + 1}.`;
}

/** What importing `item` does, or why it is skipped. */
export function describeAction({ action, artist, lyrics, track }: ImportItem): string {
  if (action.type === 'skip') return action.reason;
  if (action.type === 'update') {
    const parts = action.parts.map((part) => (part === 'cues' ? 'auto-turn' : part)).join(' + ');
    return `New ${parts} for your song “${action.songTitle}”`;
  }
  const durationMs = track?.file.facts.durationMs;
  return [
    artist,
    lyrics ? countOf(lyrics.pageCount, 'page') : 'No lyrics',
    durationMs ? `Track ${formatLength(durationMs)}` : 'No track',
    track && clipCues(lyrics, durationMs).length > 0 && 'Auto-turn',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function listFileNames({ lyrics, track }: ImportItem): string {
  return [lyrics?.fileName, track?.fileName].filter(Boolean).join(' + ');
}

/** Success only if something was imported and nothing failed or was cancelled. */
export function summarizeOutcomes(outcomes: readonly ItemOutcome[]): ImportSummary {
  const countStatus = (status: ItemOutcome['status']): number =>
    outcomes.filter((outcome) => outcome.status === status).length;
  const importedCount = countStatus('imported');
  const failedCount = countStatus('failed');
  const cancelledCount = countStatus('cancelled');
  const skippedCount = countStatus('skipped');
  const detail = [
    failedCount > 0 && `${countOf(failedCount, 'song')} could not be saved.`,
    cancelledCount > 0 && `Cancelled with ${countOf(cancelledCount, 'song')} to go.`,
    skippedCount > 0 && `${skippedCount.toLocaleString('en-GB')} skipped.`,
  ]
    .filter(Boolean)
    .join(' ');

  if (importedCount === 0) {
    return {
      status: failedCount > 0 ? 'error' : 'warning',
      message: 'Nothing was imported',
      detail,
    };
  }
  const status = failedCount + cancelledCount > 0 ? 'warning' : 'success';
  return { status, message: `${countOf(importedCount, 'song')} imported`, detail };
}

export function describeOutcome(outcome: ItemOutcome): string {
  if (outcome.status === 'cancelled') return 'Not imported: you cancelled first.';
  if (outcome.status === 'skipped') return `Skipped. ${describeAction(outcome)}`;
  return outcome.errorMessage ?? describeAction(outcome);
}
