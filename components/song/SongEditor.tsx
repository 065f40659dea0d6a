import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormField } from '@/components/ui/FormField';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useSongEditor } from '@/hooks/useSongEditor';

import { AutoTurnSection } from './AutoTurnSection';
import { LyricsSection } from './LyricsSection';
import { TrackSection } from './TrackSection';

export function SongEditor({ id }: { id: string }): ReactNode {
  const editing = useSongEditor(id);
  const { control, problem } = editing;

  return (
    <EditorScreen
      title={id === 'new' ? 'New Song' : 'Edit Song'}
      wide
      hasUnsavedChanges={editing.hasUnsavedChanges}
      onSave={editing.save}
      pinned={problem && <Banner status="error" message={problem} />}
    >
      <TwoPanes
        first={
          <FormField
            control={control}
            name="title"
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
  );
}
