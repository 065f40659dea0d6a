import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CornerZone } from '@/components/pedal/CornerZone';
import { PagePreview } from '@/components/stage/PagePreview';
import { Banner } from '@/components/ui/Banner';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { spacing } from '@/constants/layout';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useAutoTurnEditor } from '@/hooks/useAutoTurnEditor';
import type { AutoTurnConfig, Song } from '@shared/records';

import { CueFooter } from './CueFooter';
import { CueList } from './CueList';
import { NothingToTurn, TrackNeeded } from './CueNeeds';
import { CueTransport } from './CueTransport';

interface AutoTurnEditorProps {
  song: Song;
  /** Undefined while the song has no cues. */
  saved: AutoTurnConfig | undefined;
}

export function AutoTurnEditor({ song, saved }: AutoTurnEditorProps): ReactNode {
  const editor = useAutoTurnEditor(song, saved);
  const { transport, refusedFor } = editor;
  const column = useColumnStyle(true);
  const hasTrack = transport.status === 'ready' || transport.status === 'opening';

  // Cues left over from longer lyrics still open, so that they can be removed.
  if (editor.pages.length === 1 && editor.draft.rows.length === 0 && !editor.draft.before) {
    return (
      <Screen title="Auto-turn">
        <NothingToTurn song={song} lyrics={editor.lyrics} />
      </Screen>
    );
  }

  return (
    <PedalArea>
      <EditorScreen
        title="Auto-turn"
        wide
        scroll={false}
        hasUnsavedChanges={editor.hasUnsavedChanges}
        onSave={editor.save}
        pinned={
          refusedFor && (
            <Banner
              status="error"
              message={`Not saved. Check the cue for page ${refusedFor.row + 2}.`}
            />
          )
        }
        overlay={hasTrack && <CornerZone label="Mark the page turn" onTap={editor.stamp} />}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={[column, styles.content]}>
            <TwoPanes
              first={
                hasTrack ? (
                  <>
                    <CueTransport title={song.title} transport={transport} cuesMs={editor.cuesMs} />
                    <PagePreview
                      pages={editor.pages}
                      pageIndex={editor.pageIndex}
                      hint={editor.hint}
                    />
                  </>
                ) : (
                  <TrackNeeded song={song} isMissing={transport.status === 'missing'} />
                )
              }
              second={<CueList editor={editor} />}
            />
          </View>
        </ScrollView>
        <CueFooter editor={editor} showsCorner={hasTrack} />
      </EditorScreen>
    </PedalArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.section },
});
