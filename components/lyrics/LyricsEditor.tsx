import { useBridgeState, useKeyboard } from '@10play/tentap-editor';
import type { LyricsBlock } from '@shared/lyricsDocument';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CornerZone } from '@/components/pedal/CornerZone';
import { Button } from '@/components/ui/Button';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { NameField } from '@/components/ui/NameField';
import { useColumnStyle } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { spacing } from '@/constants/layout';
import { useLibrary } from '@/contexts/LibraryContext';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useToast } from '@/contexts/ToastContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLyricsEditor } from '@/hooks/useLyricsEditor';
import { useLyricsPreview } from '@/hooks/useLyricsPreview';
import { useLyricsSourceUrl } from '@/hooks/useLyricsSourceUrl';
import { useLyricsTitleForm } from '@/hooks/useLyricsTitleForm';
import type { Draft } from '@/lib/library/change';
import { saveLyrics } from '@/lib/lyrics/saveLyrics';

import { CueStatus } from './CueStatus';
import { EditorCover } from './EditorCover';
import { LyricsPaper } from './LyricsPaper';
import { LyricsToolbar } from './LyricsToolbar';
import { StagePreview } from './StagePreview';
import { WebImportBar } from './WebImportBar';
import { WebImportSheet } from './WebImportSheet';

// The height below which each part is hidden, to keep the lyrics visible above a keyboard.
const minHeights = { importBar: 440, title: 240, toolbar: 140 };

interface LyricsEditorProps {
  draft: Draft<'lyrics'>;
  /** The song that Save links the lyrics to. */
  songId?: string;
}

export function LyricsEditor({ draft, songId }: LyricsEditorProps): ReactNode {
  const library = useLibrary();
  // A song's new lyrics already have its title, so typing starts with the words.
  const { editor, body, readBody } = useLyricsEditor(draft.body, songId !== undefined);
  const state = useBridgeState(editor);
  const { form, getTitleSuggestion } = useLyricsTitleForm(draft);
  const showToast = useToast();

  const isWide = useBreakpoint() === 'wide';
  const column = useColumnStyle(true);
  const { bottom } = useSafeAreaInsets();
  const { isKeyboardUp } = useKeyboard();
  const [height, setHeight] = useState(Infinity);
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const isTitleInUse = isTitleFocused || !!form.formState.errors.title;
  const isTitleHidden = (isKeyboardUp || height < minHeights.title) && !isTitleInUse;
  const paddingBottom = Math.max(isKeyboardUp ? 0 : bottom, spacing.gutter);

  const isTyping = !!state.isFocused || isTitleFocused;
  const editedBody = body ?? draft.body;
  const caretPageIndex = state.caret?.pageIndex ?? 0;
  const preview = useLyricsPreview({ editor, body: editedBody, caretPageIndex, isTyping });
  const isEditorCovered = preview.isOpen && !isWide;

  const { sourceUrl, recordImport } = useLyricsSourceUrl(draft.sourceUrl, editedBody);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const isEmpty = preview.pages.every((page) => page.length === 0);
  // New lyrics open with the keyboard up, which is when an import is most likely.
  const minImportBarHeight = isEmpty ? minHeights.title : minHeights.importBar;
  const isImportBarShown = body !== undefined && (!isTyping || height >= minImportBarHeight);

  function openImport(): void {
    editor.blur();
    Keyboard.dismiss();
    setIsImportOpen(true);
  }

  function insertImport(blocks: LyricsBlock[], url: string): void {
    setIsImportOpen(false);
    recordImport(url);
    editor.tell({ type: 'lyrics-append-pages', payload: { blocks } });
  }

  async function save(): Promise<boolean> {
    preview.closePreview();
    if (!(await form.trigger('title', { shouldFocus: true }))) return false;
    const edit = {
      base: draft,
      title: form.getValues('title'),
      body: await readBody(),
      sourceUrl,
      songId,
    };
    const { conflictNotice, timingProblem } = await saveLyrics(library, edit);
    const message =
      conflictNotice ?? (timingProblem && `Saved, but check timing. ${timingProblem}`);
    if (message) showToast({ message });
    return true;
  }

  const stagePreview = (
    <StagePreview
      pages={preview.pages}
      pageIndex={preview.pageIndex}
      isPedalEnabled={!isTyping}
      onTurnPage={preview.turnPage}
      action={
        isEditorCovered && (
          <Button
            kind="tinted"
            size="pill"
            icon={Pencil}
            label="Edit"
            onPress={preview.closePreview}
          />
        )
      }
    >
      <CueStatus lyricsId={draft.id} songId={songId} pageCount={preview.pages.length} />
    </StagePreview>
  );

  return (
    <PedalArea isActive={!isTyping}>
      <EditorScreen
        wide
        scroll={false}
        title={draft.title ? `${draft.title} · Lyrics` : 'New Lyrics'}
        hasUnsavedChanges={form.formState.isDirty || editedBody !== draft.body}
        onSave={save}
        overlay={
          !isTyping &&
          preview.pages.length > 1 && (
            <CornerZone label="Turn the preview’s page" onTap={() => preview.turnPage(1)} />
          )
        }
      >
        <View
          style={[column, styles.fill, { paddingBottom }]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <TwoPanes
            fill
            first={
              <EditorCover cover={isEditorCovered && stagePreview}>
                <View style={[styles.title, isTitleHidden && styles.hidden]}>
                  <NameField
                    control={form.control}
                    name="title"
                    label="Title"
                    placeholder="What the band calls it"
                    getSuggestion={getTitleSuggestion}
                    autoCapitalize="words"
                    enterKeyHint="next"
                    // A blur would hide Android's keyboard, which returns the focus to the pedal.
                    submitBehavior="submit"
                    onFocus={() => setIsTitleFocused(true)}
                    onBlur={() => setIsTitleFocused(false)}
                    onSubmitEditing={() => editor.focus()}
                  />
                </View>
                <LyricsPaper
                  editor={editor}
                  isOpen={body !== undefined}
                  isFocused={state.isFocused}
                  footer={
                    isImportBarShown && <WebImportBar sourceUrl={sourceUrl} onImport={openImport} />
                  }
                >
                  {height >= minHeights.toolbar && (
                    <LyricsToolbar
                      editor={editor}
                      state={state}
                      body={editedBody}
                      onPreview={isWide ? undefined : preview.openPreview}
                    />
                  )}
                </LyricsPaper>
              </EditorCover>
            }
            second={isWide && stagePreview}
          />
        </View>
      </EditorScreen>
      {isImportOpen && (
        <WebImportSheet
          editorBody={editedBody}
          onInsert={insertImport}
          onClose={() => setIsImportOpen(false)}
        />
      )}
    </PedalArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { gap: spacing.row },
  hidden: { display: 'none' },
});
