/** A file's size: 5,108 bytes is "5 KB", and 4,404,019 is "4.2 MB". */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Number((kilobytes / 1024).toFixed(1));
  return megabytes < 1000 ? `${megabytes} MB` : `${Number((megabytes / 1024).toFixed(2))} GB`;
}
