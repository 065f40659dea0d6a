import { limits } from '@shared/limits';
import { accountManifestPath, packageDirectories } from '@shared/packageLayout';
import { recordKinds, type RecordKind } from '@shared/records';

import { formatSize } from '@/lib/audio/formatSize';
import { countOf } from '@/lib/format';
import { normalizeName } from '@/lib/library/names';
import { Refusal } from '@/lib/refusal';

import { PackageFileError } from './packageError';
import type { ZipEntry } from './zipFile';

export interface PackageFile {
  /** Relative to the package root, with forward slashes. */
  path: string;
  entry: ZipEntry;
}

export interface RecordFile extends PackageFile {
  kind: RecordKind;
}

export interface PackageListing {
  recordFiles: RecordFile[];
  trackFiles: PackageFile[];
  manifestFile?: PackageFile;
  /** Files that the format does not define, other than operating system metadata. */
  unknownPaths: string[];
}

// Twice the largest record, to allow for indentation and `\u` escapes.
const maxJsonBytes = 8 * 1024 ** 2;
const unsafePath = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)|\0/i;
const metadataPath = /(^|\/)(__MACOSX\/|\._|(\.[^./]+|Thumbs\.db|desktop\.ini)$)/i;
const directoryPattern = Object.values(packageDirectories).join('|');
const recordPath = new RegExp(`^(.*/)?(${directoryPattern})/[^/]+\\.json$`, 'i');
const trackPath = /^audio\/[^/]+\.(mp3|m4a)$/i;
const songsPath = /^(.*\/)?songs\//i;

export function assertWithinPackageLimits(entryCount: number, unpackedBytes: number): void {
  if (entryCount > limits.packageEntries) {
    throw new Refusal(
      `This package has ${countOf(entryCount, 'file')}, and the limit is ${countOf(limits.packageEntries, 'file')}.`,
    );
  }
  if (unpackedBytes > limits.packageBytes) {
    throw new Refusal(`This package is over the ${limits.packageBytes / 1024 ** 3} GB limit.`);
  }
}

function normalizeEntry(entry: ZipEntry): PackageFile {
  const path = entry.path.replaceAll('\\', '/');
  if (unsafePath.test(path)) {
    throw new PackageFileError(entry.path, 'This path leads outside the package.');
  }
  if (entry.isEncrypted) throw new Refusal('This zip has a password. Zip it again without one.');
  return { path: path.replace(/^(\.\/)+/, ''), entry };
}

/** Returns the path of the directory that contains `songs/`: empty, or ending in a slash. */
function findPackageRoot(paths: readonly string[]): string {
  const findRoots = (pattern: RegExp, candidates: readonly string[]): string[] =>
    candidates.flatMap((path) => {
      const match = pattern.exec(path);
      return match ? (match[1] ?? '') : [];
    });
  const contentPaths = paths.filter((path) => !metadataPath.test(path));
  const recordRoots = new Set(findRoots(recordPath, contentPaths));
  const songRoots = [...new Set(findRoots(songsPath, paths))];

  const roots = songRoots.filter((root) => recordRoots.size === 0 || recordRoots.has(root));
  const [root, otherRoot] = roots.filter((candidate) => !metadataPath.test(candidate));
  if (root === undefined) {
    throw new Refusal('This zip has no songs/ folder, so it is not a Footlines package.');
  }
  if (otherRoot !== undefined) {
    throw new Refusal(
      `This zip holds two packages, ${root}songs/ and ${otherRoot}songs/. Zip each on its own.`,
    );
  }
  return root;
}

function assertFileSize({ path, entry }: PackageFile, maxBytes: number): void {
  if (entry.sizeBytes > maxBytes) {
    throw new PackageFileError(path, `This file is over the ${formatSize(maxBytes)} limit.`);
  }
}

function assertUniquePaths(files: readonly PackageFile[]): void {
  const seenPaths = new Set<string>();
  for (const { path } of files) {
    const key = normalizeName(path);
    if (seenPaths.has(key)) throw new PackageFileError(path, 'Two files have this name.');
    seenPaths.add(key);
  }
}

function getRecordKind(path: string): RecordKind | undefined {
  const [, prefix, directory] = recordPath.exec(path) ?? [];
  if (prefix !== undefined) return undefined;
  return recordKinds.find((kind) => packageDirectories[kind] === directory?.toLowerCase());
}

/** Validates the paths and declared sizes of `entries` and classifies them, reading no content. */
export function listPackageFiles(entries: readonly ZipEntry[]): PackageListing {
  const unpackedBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  assertWithinPackageLimits(entries.length, unpackedBytes);

  const allFiles = entries.map(normalizeEntry);
  const root = findPackageRoot(allFiles.map((file) => file.path));
  // Sorted, so that the first error does not depend on the order that a zip tool chose.
  const files = allFiles
    .filter(({ path, entry }) => !entry.isDirectory && !path.endsWith('/'))
    .filter(({ path }) => !metadataPath.test(path))
    .sort((left, right) => (left.path < right.path ? -1 : 1));
  assertUniquePaths(files);

  const listing: PackageListing = { recordFiles: [], trackFiles: [], unknownPaths: [] };
  for (const { path: fullPath, entry } of files) {
    if (!fullPath.startsWith(root)) {
      listing.unknownPaths.push(fullPath);
      continue;
    }
    const file = { path: fullPath.slice(root.length), entry };
    const kind = getRecordKind(file.path);
    if (kind) {
      assertFileSize(file, maxJsonBytes);
      listing.recordFiles.push({ ...file, kind });
    } else if (trackPath.test(file.path)) {
      assertFileSize(file, limits.trackBytes);
      listing.trackFiles.push(file);
    } else if (file.path === accountManifestPath) {
      assertFileSize(file, maxJsonBytes);
      listing.manifestFile = file;
    } else {
      listing.unknownPaths.push(file.path);
    }
  }
  return listing;
}
