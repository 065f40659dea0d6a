/** The storage key of something that belongs to one band on this device. */
export function bandKey(bandId: string, name: string): string {
  return `footlines/band/${bandId}/${name}`;
}
