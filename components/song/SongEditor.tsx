import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DropZone } from '@/components/ui/DropZone';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormField } from '@/components/ui/FormField';
import { NameField } from '@/components/ui/NameField';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useSongEditor } from '@/hooks/useSongEditor';

import { AutoTurnSection } from './AutoTurnSection';
import { LyricsSection } from './LyricsSection';
import { TRACK_FILE_HINT, TrackSection } from './TrackSection';

export function SongEditor({ id }: { id: string }): ReactNode {
  const editing = useSongEditor(id);
  const { control, form, problem, isDeleted } = editing;
  const title = id === 'new' ? 'New Song' : 'Edit Song';
  const deletionNotice = isDeleted && (
    <Banner
      status="warning"
      message="This song was deleted elsewhere"
      detail="Save brings it back, with its track and cues."
    />
  );

  return (
    <DropZone
      title="Drop the backing track"
      hint={TRACK_FILE_HINT}
      onDrop={editing.attaching.attachDroppedFiles}
    >
      <EditorScreen
        title={title}
        documentTitle={[form.title.trim(), title].filter(Boolean).join(' · ')}
        wide
        hasUnsavedChanges={editing.hasUnsavedChanges}
        onSave={editing.save}
        pinned={problem ? <Banner status="error" message={problem} /> : deletionNotice}
      >
        <TwoPanes
          first={
            <NameField
              control={control}
              name="title"
              getSuggestion={editing.getTitleSuggestion}
              label="Title"
              placeholder="What the band calls it"
              autoCapitalize="words"
            />
          }
          second={
            <FormField
              control={control}
              name="artist"
              label="Artist"
              placeholder="Optional"
              autoCapitalize="words"
            />
          }
        />
        <FormField
          control={control}
          name="note"
          label="Note on page 1"
          placeholder="Key, capo, who counts in"
        />
        <TwoPanes
          first={<TrackSection {...editing} />}
          second={
            <>
              <LyricsSection {...editing} />
              <AutoTurnSection {...editing} />
            </>
          }
        />
      </EditorScreen>
    </DropZone>
  );
}
