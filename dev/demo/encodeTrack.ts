import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import which from 'which';

import { SAMPLE_RATE } from './synthesizeTrack';

export function hasFfmpeg(): boolean {
  return which.sync('ffmpeg', { nothrow: true }) !== null;
}

/** Encodes mono PCM as AAC in an m4a file. Equal `samples` give equal bytes. */
export async function encodeTrack(samples: Float32Array): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'footlines-demo-'));
  const inputPath = join(directory, 'track.pcm');
  const outputPath = join(directory, 'track.m4a');
  const input = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', inputPath];
  const output = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '64k', '-bitexact', outputPath];
  try {
    await writeFile(inputPath, samples);
    await promisify(execFile)('ffmpeg', ['-loglevel', 'error', ...input, ...output]);
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
