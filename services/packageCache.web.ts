/** A browser holds packages only as Blobs, so there is no cache directory to clear. */
export function clearPackageCache(): void {}
