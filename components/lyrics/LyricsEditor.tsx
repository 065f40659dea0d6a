import { useBridgeState, useKeyboard } from '@10play/tentap-editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { lyricsSchema } from '@shared/records';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormField } from '@/components/ui/FormField';
import { useColumnStyle } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { spacing } from '@/constants/layout';
import { useLibrary } from '@/contexts/LibraryContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLyricsEditor } from '@/hooks/useLyricsEditor';
import type { Draft } from '@/lib/library/change';
import { saveLyrics } from '@/lib/lyrics/saveLyrics';

import { LyricsPaper } from './LyricsPaper';
import { LyricsToolbar } from './LyricsToolbar';
import { PreviewPane, PreviewSheet } from './StagePreview';

const resolver = zodResolver(lyricsSchema.pick({ title: true }));

// Above a keyboard the words come first: the title gives way, and then the toolbar.
const roomFor = { title: 240, toolbar: 140 };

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
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { title: draft.title } });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const isWide = useBreakpoint() === 'wide';
  const column = useColumnStyle(true);
  const { bottom } = useSafeAreaInsets();
  const { isKeyboardUp } = useKeyboard();
  const [room, setRoom] = useState(Infinity);
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const isTitleInUse = isTitleFocused || !!form.formState.errors.title;
  const isTitleHidden = (isKeyboardUp || room < roomFor.title) && !isTitleInUse;
  const paddingBottom = Math.max(isKeyboardUp ? 0 : bottom, spacing.gutter);

  const preview = { body: body ?? draft.body, caretPageIndex: state.caret?.pageIndex ?? 0 };

  async function save(): Promise<boolean> {
    if (!(await form.trigger('title', { shouldFocus: true }))) return false;
    const lyrics = { id: draft.id, body: await readBody(), title: form.getValues('title') };
    await saveLyrics(library, lyrics, songId);
    return true;
  }

  function openPreview(): void {
    editor.blur();
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <EditorScreen
      wide
      scroll={false}
      title={draft.title ? `${draft.title} · Lyrics` : 'New lyrics'}
      hasUnsavedChanges={form.formState.isDirty || preview.body !== draft.body}
      onSave={save}
    >
      <View
        style={[column, styles.fill, { paddingBottom }]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <TwoPanes
          fill
          first={
            <>
              <View style={isTitleHidden && styles.hidden}>
                <FormField
                  control={form.control}
                  name="title"
                  label="Title"
                  autoCapitalize="words"
                  enterKeyHint="next"
                  onFocus={() => setIsTitleFocused(true)}
                  onBlur={() => setIsTitleFocused(false)}
                  onSubmitEditing={() => editor.focus()}
                />
              </View>
              <LyricsPaper editor={editor} isOpen={body !== undefined} isFocused={state.isFocused}>
                {room >= roomFor.toolbar && (
                  <LyricsToolbar
                    editor={editor}
                    state={state}
                    onPreview={isWide ? undefined : openPreview}
                  />
                )}
              </LyricsPaper>
            </>
          }
          second={isWide && <PreviewPane {...preview} />}
        />
      </View>
      {isPreviewOpen && <PreviewSheet {...preview} onClose={() => setIsPreviewOpen(false)} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
