import { lineText, type LyricPage } from '@/lib/lyrics/pages';
import { labelOf } from '@/lib/reading/labels';

export interface Arrangement {
  bpm: number;
  /** One triad for each sung line: a natural root, with `m` for minor. */
  verseChords: string[];
  chorusChords: string[];
}

export interface SynthesizedTrack {
  /** Mono PCM at `SAMPLE_RATE`. */
  samples: Float32Array;
  durationMs: number;
  cuesMs: number[];
}

interface Note {
  midiPitch: number;
  startSeconds: number;
  gain: number;
}

export const SAMPLE_RATE = 22_050;
const BEATS_PER_CHORD = 8;
const NOTE_SECONDS = 1.6;
const ATTACK_SECONDS = 0.005;
const ROOT_PITCHES: Record<string, number> = { E: 52, F: 53, G: 55, A: 57, B: 59, C: 60, D: 50 };

const waveformsByPitch = new Map<number, Float32Array>();

/** A plucked tone: four harmonics, of which the higher decay faster. */
function getWaveform(midiPitch: number): Float32Array {
  const frequency = 440 * 2 ** ((midiPitch - 69) / 12);
  const waveform =
    waveformsByPitch.get(midiPitch) ??
    Float32Array.from({ length: NOTE_SECONDS * SAMPLE_RATE }, (_, index) => {
      const seconds = index / SAMPLE_RATE;
      const envelope = Math.min(seconds / ATTACK_SECONDS, 1 - seconds / NOTE_SECONDS);
      let sample = 0;
      for (const harmonic of [1, 2, 3, 4]) {
        const amplitude = Math.exp(-2 * harmonic * seconds) / harmonic;
        sample += amplitude * Math.sin(2 * Math.PI * frequency * harmonic * seconds);
      }
      return envelope * sample;
    });
  waveformsByPitch.set(midiPitch, waveform);
  return waveform;
}

function mixInto(output: Float32Array, waveform: Float32Array, gain: number): void {
  for (let index = 0; index < waveform.length; index++) {
    output[index] = (output[index] ?? 0) + gain * (waveform[index] ?? 0);
  }
}

/** An arpeggio in eighth notes, with a bass note on every second beat. */
function arpeggiateChord(chord: string, startSeconds: number, beatSeconds: number): Note[] {
  const root = ROOT_PITCHES[chord.replace(/m$/, '')];
  if (root === undefined) throw new Error(`Unsupported chord "${chord}".`);
  const third = chord.endsWith('m') ? 3 : 4;
  const barIntervals = [0, 7, 12, 12 + third, 19, 12 + third, 12, 7];

  return [...barIntervals, ...barIntervals].flatMap((interval, index) => {
    const noteSeconds = startSeconds + (index * beatSeconds) / 2;
    const treble = { midiPitch: root + interval, startSeconds: noteSeconds, gain: 0.13 };
    const bass = { midiPitch: root - 12, startSeconds: noteSeconds, gain: 0.2 };
    return index % 4 === 0 ? [treble, bass] : [treble];
  });
}

function getPageChords(page: LyricPage, { verseChords, chorusChords }: Arrangement): string[] {
  const isChorus = page.some((line) => labelOf(lineText(line))?.name === 'Chorus');
  return isChorus ? chorusChords : verseChords;
}

/** Plays a two-bar intro and then each page's chords. Each cue is one beat before its page. */
export function synthesizeTrack(pages: LyricPage[], arrangement: Arrangement): SynthesizedTrack {
  const beatSeconds = 60 / arrangement.bpm;
  const chordSeconds = BEATS_PER_CHORD * beatSeconds;

  const chords = arrangement.verseChords.slice(0, 1);
  const cuesMs: number[] = [];
  for (const [index, page] of pages.entries()) {
    const cueSeconds = chords.length * chordSeconds - beatSeconds;
    // The Auto-turn editor shows tenths of a second.
    if (index > 0) cuesMs.push(Math.round(cueSeconds * 10) * 100);
    chords.push(...getPageChords(page, arrangement));
  }

  const durationSeconds = Math.ceil(chords.length * chordSeconds + NOTE_SECONDS);
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE);
  const notes = chords.flatMap((chord, index) =>
    arpeggiateChord(chord, index * chordSeconds, beatSeconds),
  );
  for (const { midiPitch, startSeconds, gain } of notes) {
    const offset = Math.round(startSeconds * SAMPLE_RATE);
    mixInto(samples.subarray(offset), getWaveform(midiPitch), gain);
  }
  return { samples, durationMs: durationSeconds * 1000, cuesMs };
}
