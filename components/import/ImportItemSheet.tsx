import { zodResolver } from '@hookform/resolvers/zod';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SongChooser } from '@/components/song/SongChooser';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { countOf } from '@/lib/format';
import type { ImportItem, ItemEdit } from '@/lib/import/importItem';
import type { TrackFileSource } from '@/lib/import/importSource';
import { openingWords } from '@/lib/lyrics/openingWords';
import { pagesOf } from '@/lib/lyrics/pages';
import { songFormSchema } from '@/lib/song/songForm';

import { TrackSourceSheet } from './TrackSourceSheet';

interface ImportItemSheetProps {
  item: ImportItem;
  isExcluded: boolean;
  /** Every track among the chosen files. */
  tracks: readonly TrackFileSource[];
  onEdit: (edit: ItemEdit) => void;
  onClose: () => void;
}

const nameSchema = songFormSchema.pick({ title: true, artist: true });

/** Corrects the name and the pairing of one row of the preview. */
export function ImportItemSheet({
  item,
  isExcluded,
  tracks,
  onEdit,
  onClose,
}: ImportItemSheetProps): ReactNode {
  const { lyrics, track, action } = item;
  const [isPairing, setIsPairing] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { title: item.title, artist: item.artist ?? '' },
    resolver: zodResolver(nameSchema),
  });
  const { isDirty } = formState;

  function saveName({ title, artist }: { title: string; artist: string }): void {
    if (isDirty) onEdit({ name: { title, artist: artist || undefined } });
    onClose();
  }

  function savePairing(edit: ItemEdit): void {
    onEdit(edit);
    setIsPairing(false);
  }

  const submitForm = (): void => void handleSubmit(saveName)();

  if (isPairing && lyrics) {
    return (
      <TrackSourceSheet
        tracks={tracks}
        onChoose={(trackId) => savePairing({ trackId })}
        onClose={() => setIsPairing(false)}
      />
    );
  }
  if (isPairing) {
    return (
      <Sheet
        // Without a key, React reuses the sheet below and focus is lost with its content.
        key="songChoice"
        tall
        title="Add the track to"
        onClose={() => setIsPairing(false)}
        footer={
          <Button kind="outline" label="A new song" onPress={() => savePairing({ songId: null })} />
        }
      >
        <SongChooser onChoose={(song) => savePairing({ songId: song.id })} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Check this song"
      // Closing keeps a valid name too, so that typed text is not lost.
      onClose={() => void handleSubmit(saveName, onClose)()}
      footer={<Button label="Done" onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormField
        control={control}
        name="artist"
        label="Artist"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {lyrics && (
        <MenuRow
          icon={FileText}
          title={lyrics.fileName}
          detail={[
            countOf(lyrics.pageCount, 'page'),
            lyrics.note,
            openingWords(pagesOf(lyrics.body).flat()),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {lyrics && tracks.length > 0 && (
        <MenuRow
          icon={AudioLines}
          title={track?.fileName ?? 'No track'}
          detail="Change the track"
          chevron
          onPress={() => setIsPairing(true)}
        />
      )}
      {!lyrics && track && (
        <MenuRow
          icon={Music}
          title={action.type === 'update' ? action.songTitle : 'No song chosen'}
          detail={`Choose the song for ${track.fileName}`}
          chevron
          onPress={() => setIsPairing(true)}
        />
      )}
      <SwitchRow
        title="Leave this out"
        value={isExcluded}
        onChange={(value) => onEdit({ isExcluded: value })}
      />
    </Sheet>
  );
}
