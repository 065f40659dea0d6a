const LEADING_NUMBER = /^(\d{2,3})(?:[ _]+|-)(?=[\p{L}\p{N}(])/u;
/** A numbered directory may lack a few of its files. */
const MAX_SEQUENCE_GAP = 3;

/**
 * Returns `fileNames` without the leading numbers that continue a zero-padded sequence. One name
 * cannot show whether its number is part of the title: "10 Home" follows "09 Away", "99 Steps" does not.
 */
export function removeSequenceNumbers(fileNames: readonly string[]): string[] {
  const prefixes = fileNames
    .flatMap((fileName) => LEADING_NUMBER.exec(fileName)?.[1] ?? [])
    .sort((first, second) => Number(first) - Number(second));

  const sequencePrefixes = new Set<string>();
  let previousNumber = -Infinity;
  for (const prefix of prefixes) {
    // `parseFileName` removes a zero-padded number.
    const isZeroPadded = prefix.startsWith('0');
    if (!isZeroPadded && Number(prefix) - previousNumber > MAX_SEQUENCE_GAP) continue;
    if (!isZeroPadded) sequencePrefixes.add(prefix);
    previousNumber = Number(prefix);
  }
  return fileNames.map((fileName) =>
    fileName.replace(LEADING_NUMBER, (match, prefix: string) =>
      sequencePrefixes.has(prefix) ? '' : match,
    ),
  );
}
