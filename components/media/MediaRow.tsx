import AudioLines from 'lucide-react-native/icons/audio-lines';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeTrack } from '@/lib/media/describeTrack';
import type { MediaTrack } from '@/lib/media/mediaList';

interface MediaRowProps {
  track: MediaTrack;
  isDeleting: boolean;
  isUploadDisabled: boolean;
  onUpload: (track: MediaTrack) => void;
  onDelete: (track: MediaTrack) => void;
}

const statusStyles = {
  stored: { icon: AudioLines, iconTone: 'accent', note: '' },
  pending: { icon: Clock, iconTone: 'second', note: 'Uploads at the next sync\n' },
  deviceOnly: { icon: CloudOff, iconTone: 'warning', note: 'Not in the account\n' },
} as const;

export function MediaRow({
  track,
  isDeleting,
  isUploadDisabled,
  onUpload,
  onDelete,
}: MediaRowProps): ReactNode {
  const { note, ...iconProps } = statusStyles[track.status];
  const isStored = track.status === 'stored';
  return (
    <MenuRow
      testID="media-row"
      {...iconProps}
      title={track.name}
      detail={isDeleting ? 'Deleting…' : note + describeTrack(track)}
      actions={
        <>
          {!isStored && (
            <IconButton
              kind="bare"
              tone="accent"
              icon={Upload}
              label={`Upload ${track.name}`}
              disabled={isUploadDisabled}
              onPress={() => onUpload(track)}
            />
          )}
          {(isStored || track.songs.length === 0) && (
            <IconButton
              kind="bare"
              tone="second"
              icon={Trash2}
              label={`Delete ${track.name}`}
              disabled={isDeleting}
              onPress={() => onDelete(track)}
            />
          )}
        </>
      }
    />
  );
}
