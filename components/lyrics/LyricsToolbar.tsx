import type { BridgeState, EditorBridge } from '@10play/tentap-editor';
import { documentOf, type LyricColor } from '@shared/lyricsDocument';
import { pageRanges } from '@shared/pageRanges';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Italic from 'lucide-react-native/icons/italic';
import Palette from 'lucide-react-native/icons/palette';
import Redo from 'lucide-react-native/icons/redo-2';
import Scissors from 'lucide-react-native/icons/scissors';
import SeparatorHorizontal from 'lucide-react-native/icons/separator-horizontal';
import Underline from 'lucide-react-native/icons/underline';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { colors, paperPalette, tint } from '@/constants/colors';
import { useToast } from '@/contexts/ToastContext';
import { splitAtVerses } from '@/lib/lyrics/splitAtVerses';

import { ColorChoices } from './ColorChoices';
import { ToolbarAction } from './ToolbarAction';

interface ToggleProps {
  icon: LucideIcon;
  label: string;
  isOn?: boolean;
  onPress: () => void;
}

function StyleToggle({ isOn = false, ...button }: ToggleProps): ReactNode {
  return (
    <IconButton
      {...button}
      kind="bare"
      role="switch"
      aria-checked={isOn}
      tone={isOn ? 'accent' : 'text'}
      style={isOn && styles.on}
    />
  );
}

interface LyricsToolbarProps {
  editor: EditorBridge;
  state: BridgeState;
  body: string;
  /** Left out where the preview is already on show. */
  onPreview?: () => void;
}

export function LyricsToolbar({ editor, state, body, onPreview }: LyricsToolbarProps): ReactNode {
  const { isBoldActive, isItalicActive, isUnderlineActive, canUndo, canRedo, caret } = state;
  const { toggleBold, toggleItalic, toggleUnderline, undo, redo, tell } = editor;
  const [areColorsOpen, setAreColorsOpen] = useState(false);
  const showToast = useToast();
  const hasLargeText = useWindowDimensions().fontScale > 1;

  function splitVerses(): void {
    const blocks = documentOf(body)?.content ?? [];
    if (pageRanges(splitAtVerses(blocks)).length > pageRanges(blocks).length) {
      tell({ type: 'lyrics-split-at-verses' });
    } else {
      showToast({ message: 'No verses left to split. An empty line marks where one ends.' });
    }
  }

  function chooseColor(name?: LyricColor): void {
    tell({ type: 'lyrics-color', payload: { name } });
    setAreColorsOpen(false);
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      <View style={styles.groups}>
        <View style={styles.group}>
          <StyleToggle icon={Bold} label="Bold" isOn={isBoldActive} onPress={toggleBold} />
          <StyleToggle icon={Italic} label="Italic" isOn={isItalicActive} onPress={toggleItalic} />
          <StyleToggle
            icon={Underline}
            label="Underline"
            isOn={isUnderlineActive}
            onPress={toggleUnderline}
          />
          <IconButton
            kind="bare"
            icon={Palette}
            label="Colour"
            aria-expanded={areColorsOpen}
            tone={areColorsOpen || caret?.color ? 'accent' : 'text'}
            style={areColorsOpen && styles.on}
            onPress={() => setAreColorsOpen(!areColorsOpen)}
          />
          <IconButton kind="bare" icon={Undo} label="Undo" disabled={!canUndo} onPress={undo} />
          <IconButton kind="bare" icon={Redo} label="Redo" disabled={!canRedo} onPress={redo} />
        </View>
        <View style={[styles.group, styles.actions, !hasLargeText && styles.singleRow]}>
          <ToolbarAction
            icon={SeparatorHorizontal}
            label="Page break"
            onPress={() => tell({ type: 'lyrics-page-break' })}
          />
          <ToolbarAction icon={Scissors} label="Split at verses" onPress={splitVerses} />
          <ToolbarAction
            icon={Copy}
            label="Duplicate page"
            onPress={() => tell({ type: 'lyrics-duplicate-page' })}
          />
          {onPreview && <ToolbarAction icon={Eye} label="Preview" onPress={onPreview} />}
        </View>
      </View>
      {areColorsOpen && <ColorChoices chosen={caret?.color} onChoose={chooseColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: 4, borderBottomWidth: 1, borderBottomColor: paperPalette.rule },
  groups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  on: { backgroundColor: tint(colors.crimson, 0.1) },
  actions: { flexGrow: 1 },
  singleRow: { flexWrap: 'nowrap' },
});
