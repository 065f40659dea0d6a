import type { ReactNode } from 'react';

import { CornerZone } from '@/components/pedal/CornerZone';
import { PagePreview } from '@/components/stage/PagePreview';
import { Banner } from '@/components/ui/Banner';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { Screen } from '@/components/ui/Screen';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useAutoTurnEditor } from '@/hooks/useAutoTurnEditor';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import type { AutoTurnConfig, Song } from '@shared/records';

import { CueFooter } from './CueFooter';
import { CueList } from './CueList';
import { NothingToTurn, TrackNeeded } from './CueNeeds';
import { CuePanes } from './CuePanes';
import { CueTransport } from './CueTransport';

interface AutoTurnEditorProps {
  song: Song;
  /** Undefined while the song has no cues. */
  saved: AutoTurnConfig | undefined;
}

export function AutoTurnEditor({ song, saved }: AutoTurnEditorProps): ReactNode {
  const editor = useAutoTurnEditor(song, saved);
  const { transport, refusedFor, timingProblem } = editor;
  const isKeyboardOpen = useIsKeyboardOpen();
  const hasTrack = transport.status === 'ready' || transport.status === 'opening';
  // Above a keyboard the cue being typed gets all the room.
  const isMarking = !isKeyboardOpen && hasTrack;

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
        documentTitle={`${song.title} · Auto-turn`}
        wide
        scroll={false}
        hasUnsavedChanges={editor.hasUnsavedChanges}
        onSave={editor.save}
        pinned={
          refusedFor ? (
            <Banner
              status="error"
              message={`Not saved. Check the cue for page ${refusedFor.row + 2}.`}
            />
          ) : (
            !isKeyboardOpen &&
            timingProblem && (
              <Banner
                status="warning"
                message="Check timing"
                detail={`${timingProblem} Save once the turns are right.`}
              />
            )
          )
        }
        overlay={isMarking && <CornerZone label="Mark the page turn" onTap={editor.stamp} />}
      >
        <CuePanes
          clock={
            isMarking && (
              <CueTransport title={song.title} transport={transport} cuesMs={editor.cuesMs} />
            )
          }
          renderPage={(lyricsHeight) =>
            hasTrack ? (
              <PagePreview
                pages={editor.pages}
                pageIndex={editor.pageIndex}
                hint={editor.hint}
                collapsedHeight={lyricsHeight}
              />
            ) : (
              <TrackNeeded song={song} isMissing={transport.status === 'missing'} />
            )
          }
          cues={<CueList editor={editor} />}
        />
        <CueFooter editor={editor} showsCorner={hasTrack} />
      </EditorScreen>
    </PedalArea>
  );
}
