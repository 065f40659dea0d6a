import { ScriptFailure } from '../script';
import { readDirectoryFiles } from '../site/readDirectoryFiles';
import { missingProperties } from './missingApis';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const reviewedUses = new Set([
  // Behind a feature test.
  '@exodus/bytes: .toBase64',
  '@exodus/bytes: Uint8Array.fromBase64',
  '@noble/hashes: .toHex',
  '@noble/hashes: Uint8Array.fromHex',
  'prosemirror-view: Intl.Segmenter',
  // The package's own function of the same name.
  '@supabase/auth-js: .toHex',
  '@supabase/storage-js: .toBase64',
  // Reached only with the `lock` or `signal` option, which the app does not pass.
  '@supabase/auth-js: navigator.locks',
  'music-metadata: .throwIfAborted',
]);

const apiNames = missingProperties.map(({ object = '', property }) => `${object}.${property}`);
const apiPattern = new RegExp(`(${apiNames.join('|').replaceAll('.', '\\.')})\\b`, 'g');
const commentLinePattern = /^\s*(\/\/|\/?\*).*$/gm;
const packageNamePattern = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns "<package>: <API>" for each mention of a missing API in a dependency's code. */
export function listMissingApiUses({ sources, sourcesContent }: SourceMap): string[] {
  return sources.flatMap((path, index) => {
    const packageName = packageNamePattern.exec(path)?.[1];
    if (!packageName) return [];
    const matches = sourcesContent[index]?.replace(commentLinePattern, '').match(apiPattern) ?? [];
    return matches.map((apiName) => `${packageName}: ${apiName}`);
  });
}

/** Reads the source maps in `bundleDirectory`. ESLint checks the app's own code. */
export function assertHermesCompatible(bundleDirectory: string): void {
  const uses = readDirectoryFiles(bundleDirectory)
    .filter(({ path }) => path.endsWith('.map'))
    .flatMap(({ bytes }) => listMissingApiUses(JSON.parse(bytes.toString()) as SourceMap));
  const unreviewedUses = [...new Set(uses)].filter((use) => !reviewedUses.has(use));
  if (unreviewedUses.length === 0) return;

  throw new ScriptFailure(
    `Hermes lacks these APIs:\n${unreviewedUses.join('\n')}\n` +
      'If a use cannot run on a phone, add it to reviewedUses in dev/hermes/scanBundles.ts.',
  );
}
