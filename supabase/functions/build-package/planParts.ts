import type { RecordKind } from '../_shared/records.ts';

export interface PackageItem {
  kind: RecordKind;
  id: string;
  path: string;
  hash: string;
  revision: number;
  isDeleted: boolean;
  /** The serialized record. Undefined for lyrics, which are fetched while streaming. */
  json?: string;
  jsonBytes: number;
  /** The paths of the items that must be in the same part. */
  linkedPaths: readonly string[];
  /** Set on a live audio record whose file is in Storage. */
  track?: { path: string; objectName: string; sizeBytes: number };
}

export interface PackagePart {
  items: Set<PackageItem>;
  /** An upper bound on the size of the zip. */
  sizeBytes: number;
}

// Keeps one request within the 2 s of CPU time that hosted Edge Functions allow.
const maxPartItemCount = 4000;
// Covers an item's zip headers, its manifest entry and `updatedAt`.
const itemOverheadBytes = 650;
// Covers the directory entries, the manifest's header and the end of the central directory.
const partOverheadBytes = 1200;

const createPart = (): PackagePart => ({ items: new Set(), sizeBytes: partOverheadBytes });

function getAddedBytes(part: PackagePart, group: readonly PackageItem[]): number {
  return group
    .filter((item) => !part.items.has(item))
    .map((item) => itemOverheadBytes + item.jsonBytes + (item.track?.sizeBytes ?? 0))
    .reduce((total, sizeBytes) => total + sizeBytes, 0);
}

/** Ordered so that an import applies songs before setlists, and setlists before deletions. */
function groupItems(items: readonly PackageItem[]): PackageItem[][] {
  const liveItems = items.filter((item) => !item.isDeleted);
  const liveItemsByPath = new Map(liveItems.map((item) => [item.path, item]));
  const songGroups = liveItems
    .filter((item) => item.kind === 'song')
    .map((song) => [song, ...song.linkedPaths.flatMap((path) => liveItemsByPath.get(path) ?? [])]);

  const groupedItems = new Set(songGroups.flat());
  const remainingItems = [
    ...liveItems.filter((item) => !groupedItems.has(item)),
    ...items.filter((item) => item.isDeleted),
  ];
  return [...songGroups, ...remainingItems.map((item) => [item])];
}

/** Splits `items` into at least one part. An item that songs share is repeated in their parts. */
export function planParts(items: readonly PackageItem[], maxPartBytes: number): PackagePart[] {
  let part = createPart();
  const parts = [part];
  for (const group of groupItems(items)) {
    const fitsInPart =
      part.sizeBytes + getAddedBytes(part, group) <= maxPartBytes &&
      part.items.size + group.length <= maxPartItemCount;
    if (!fitsInPart && part.items.size > 0) {
      part = createPart();
      parts.push(part);
    }
    part.sizeBytes += getAddedBytes(part, group);
    for (const item of group) part.items.add(item);
  }
  return parts;
}
