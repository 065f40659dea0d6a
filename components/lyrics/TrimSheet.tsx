import type { LyricsBlock } from '@shared/lyricsDocument';
import type { WebPage } from '@shared/webPageProtocol';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getSelectedText, type LineSelection } from '@/lib/import/web/lineSelection';
import { planInsertion } from '@/lib/import/web/planInsertion';
import { countOf } from '@/lib/format';

import { type LineRange, TrimList } from './TrimList';

const TABS = [
  { value: 'lyrics', label: 'Lyrics' },
  { value: 'page', label: 'Whole page' },
] as const;

/** Below this window height the options scroll with the lines, which would otherwise have no room. */
const MIN_HEIGHT_FOR_FIXED_OPTIONS = 560;

interface TrimSheetProps {
  page: WebPage;
  editorBody: string;
  onInsert: (blocks: LyricsBlock[]) => void;
  onClose: () => void;
}

function getSelectionRange(selection: LineSelection): LineRange | undefined {
  const [firstIndex, lastIndex] = [selection[0], selection.at(-1)];
  return firstIndex === undefined || lastIndex === undefined
    ? undefined
    : { firstIndex, lastIndex };
}

export function TrimSheet({ page, editorBody, onInsert, onClose }: TrimSheetProps): ReactNode {
  const lines = useMemo(() => page.text.split('\n'), [page]);
  const [selection, setSelection] = useState<LineSelection>(page.lyricLineIndexes);
  // Updated only by the tabs, so that a deselected line stays in view. Undefined is the whole page.
  const [visibleRange, setVisibleRange] = useState(() => getSelectionRange(selection));
  const [shouldSplit, setShouldSplit] = useState(true);
  const { blocks, pageCount, problem } = useMemo(
    () => planInsertion(getSelectedText(lines, selection), editorBody, shouldSplit),
    [lines, selection, editorBody, shouldSplit],
  );
  const areOptionsFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_OPTIONS;

  const lyricsRange = getSelectionRange(selection) ?? getSelectionRange(page.lyricLineIndexes);
  const tabs = page.lyricLineIndexes.length > 0 && (
    <SegmentedTabs
      label="Lines shown"
      segments={TABS}
      value={visibleRange ? 'lyrics' : 'page'}
      onChange={(tab) => setVisibleRange(tab === 'lyrics' ? lyricsRange : undefined)}
    />
  );
  const splitSwitch = (
    <SwitchRow title="Split at verses" value={shouldSplit} onChange={setShouldSplit} />
  );
  const insertLabel =
    selection.length > 0
      ? `Insert ${countOf(selection.length, 'line')} as ${countOf(pageCount, 'page')}`
      : 'Choose lines to insert';

  return (
    <Sheet
      tall
      title="Trim the lyrics"
      onClose={onClose}
      footer={
        <>
          {areOptionsFixed && splitSwitch}
          {problem !== undefined && <Banner status="error" message={problem} />}
          <Button
            ref={focusView}
            label={insertLabel}
            disabled={selection.length === 0 || problem !== undefined}
            onPress={() => onInsert(blocks)}
          />
        </>
      }
    >
      {areOptionsFixed && tabs}
      <TrimList
        key={visibleRange ? 'lyrics' : 'page'}
        lines={lines}
        visibleRange={visibleRange}
        selection={selection}
        onSelectionChange={setSelection}
        header={!areOptionsFixed && tabs}
        footer={!areOptionsFixed && splitSwitch}
      />
    </Sheet>
  );
}

/** Saves a keyboard user from tabbing through every line when the selection is already right. */
function focusView(view: View | null): void {
  view?.focus();
}
