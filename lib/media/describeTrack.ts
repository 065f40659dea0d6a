import type { Song } from '@shared/records';

import { formatSize } from '@/lib/audio/formatSize';
import { formatLength, formatNameList } from '@/lib/format';

import type { MediaTrack } from './mediaList';

type TrackSummary = Pick<MediaTrack, 'audio' | 'sizeBytes' | 'songs' | 'deletedSongs'>;

const formatTitles = (songs: readonly Song[], maxCount: number): string =>
  formatNameList(
    songs.map(({ title }) => title),
    maxCount,
  );

function describeSongs({ audio, songs, deletedSongs }: TrackSummary): string {
  if (songs.length > 0) return formatTitles(songs, 3);
  if (audio?.deleted && audio.detachedFromSongId) return 'Removed from its song';
  return deletedSongs.length > 0 ? 'Its song was deleted' : 'No song yet';
}

/** Returns, for example, "4.2 MB · 3:42 · “Low Tide”". */
export function describeTrack(track: TrackSummary): string {
  const durationMs = track.audio?.durationMs;
  return [formatSize(track.sizeBytes), durationMs && formatLength(durationMs), describeSongs(track)]
    .filter(Boolean)
    .join(' · ');
}

/** The consequences of deleting the stored track, for the confirmation dialog. */
export function describeTrackDeletion({ songs, deletedSongs }: MediaTrack): string {
  const usage = [
    songs.length > 0 && formatTitles(songs, 20),
    deletedSongs.length > 0 && `${formatTitles(deletedSongs, 20)} in Recently deleted`,
  ].filter(Boolean);
  return usage.length === 0
    ? 'No song uses it. This cannot be undone.'
    : `It is the track of ${usage.join(', and of ')}. Devices that already have it keep playing it. Others will show lyrics only.`;
}
