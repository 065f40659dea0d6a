import { limits } from '@shared/limits';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaEmptyState } from '@/components/media/MediaEmptyState';
import { MediaControls } from '@/components/media/MediaControls';
import { MediaRow } from '@/components/media/MediaRow';
import { DropZone } from '@/components/ui/DropZone';
import { RowList } from '@/components/ui/RowList';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { spacing } from '@/constants/layout';
import { useMediaDeletion } from '@/hooks/useMediaDeletion';
import { useMediaList } from '@/hooks/useMediaList';
import { useMediaUploads } from '@/hooks/useMediaUploads';
import { formatSize } from '@/lib/audio/formatSize';
import { searchMediaTracks } from '@/lib/media/searchMediaTracks';

const MIN_SEARCHABLE_COUNT = 7;
const DROP_HINT = `mp3 or m4a files of up to ${formatSize(limits.trackBytes)} each`;

export default function MediaScreen(): ReactNode {
  const list = useMediaList();
  const uploads = useMediaUploads(list);
  const { deletingId, requestDeletion } = useMediaDeletion(list);
  const columnStyle = useColumnStyle();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<'account' | 'device'>('account');

  const storedTracks = list.tracks.filter(({ status }) => status === 'stored');
  const deviceTracks = list.tracks.filter(({ status }) => status !== 'stored');
  if (tab === 'device' && deviceTracks.length === 0) setTab('account');
  const isSearching = query.trim() !== '';
  const isSearchable = query !== '' || list.tracks.length >= MIN_SEARCHABLE_COUNT;

  const header = (
    <View style={[columnStyle, styles.header]}>
      {/* Hidden during a search, so that the matches are above the keyboard. */}
      {!isSearching && <MediaControls list={list} uploads={uploads} />}
      {list.tracks.length > 0 && (
        <Section title="Tracks">
          {deviceTracks.length > 0 && (
            <SegmentedTabs
              label="Where tracks are kept"
              segments={[
                { value: 'account', label: 'In the account' },
                { value: 'device', label: `Only here (${deviceTracks.length})` },
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
        </Section>
      )}
    </View>
  );

  return (
    <DropZone title="Drop to upload" hint={DROP_HINT} onDrop={uploads.uploadFiles}>
      <Screen
        title="Manage Account Media"
        scroll={false}
        pinned={
          isSearchable && (
            <SearchPill value={query} onChangeText={setQuery} placeholder="File name or song" />
          )
        }
      >
        <RowList
          testID="media-list"
          rows={searchMediaTracks(tab === 'account' ? storedTracks : deviceTracks, query)}
          query={query}
          columnStyle={columnStyle}
          header={header}
          empty={<MediaEmptyState list={list} isSearching={isSearching} />}
          renderRow={(track) => (
            <MediaRow
              track={track}
              isDeleting={track.id === deletingId}
              isUploadDisabled={uploads.progress !== undefined}
              onUpload={uploads.uploadLocalTrack}
              onDelete={requestDeletion}
            />
          )}
        />
      </Screen>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.inner, paddingBottom: spacing.row },
});
