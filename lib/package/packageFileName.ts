import dayjs from 'dayjs';

// At up to 4 bytes each, this keeps the whole name within the usual limit of 255 bytes.
const maxNameCodePoints = 48;

/** "Footlines-The-Ferries-2027-01-15.zip". Keeps only the letters and digits of `name`. */
export function createPackageFileName(
  name: string,
  date: Date,
  part?: { index: number; count: number },
): string {
  const truncatedName = [...name.normalize('NFC').replace(/['’]/g, '')]
    .slice(0, maxNameCodePoints)
    .join('');
  const words = truncatedName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const partWords = part && part.count > 1 ? ['part', part.index + 1, 'of', part.count] : [];
  return `${['Footlines', ...words, dayjs(date).format('YYYY-MM-DD'), ...partWords].join('-')}.zip`;
}
