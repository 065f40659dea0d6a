import { useEffectEvent, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBox } from '@/hooks/useBox';
import { useTextWidth } from '@/hooks/useTextWidth';
import type { LyricPage } from '@/lib/lyrics/pages';
import { fitSong } from '@/lib/reading/fitSong';
import { frameOf, marginsOf } from '@/lib/reading/proportions';
import { readPage } from '@/lib/reading/readPage';

import { LyricLayers } from './LyricLayers';
import { MoreMark } from './MoreMark';

interface StageLyricsProps {
  /** The whole song is fitted again whenever this is a new array. */
  pages: readonly LyricPage[];
  pageIndex: number;
  /** Which screenful of a long page to show. */
  step: number;
  fontScale: number;
  hideChords: boolean;
  /** How many screenfuls each page takes, whenever the song or the layout changes. */
  onStepCounts: (counts: readonly number[]) => void;
}

/** Fills its parent with one page of a song, as large as fits. */
export function StageLyrics(props: StageLyricsProps): ReactNode {
  const { pages, pageIndex, step, fontScale, hideChords, onStepCounts } = props;
  const [box, boxProps] = useBox();
  const systemScale = useWindowDimensions().fontScale;
  const isLaidOut = box !== undefined;
  const read = useMemo(
    () => (isLaidOut ? pages.map((page) => readPage(page, hideChords)) : []),
    [isLaidOut, pages, hideChords],
  );
  const { widthOf, ruler } = useTextWidth(read);
  const fitted = useMemo(
    () => box && widthOf && fitSong(read, frameOf(box, fontScale, systemScale), widthOf),
    [read, box, fontScale, systemScale, widthOf],
  );
  const allSteps = useMemo(() => fitted?.flatMap(({ steps }) => steps) ?? [], [fitted]);

  const report = useEffectEvent(onStepCounts);
  useLayoutEffect(() => {
    if (fitted) report(fitted.map(({ steps }) => steps.length));
  }, [fitted]);

  const steps = fitted?.[pageIndex]?.steps ?? [];
  const shown = Math.max(0, Math.min(step, steps.length - 1));
  const margins = box && marginsOf(box);
  return (
    <View {...boxProps} style={styles.area}>
      <LyricLayers
        steps={allSteps}
        visibleIndex={allSteps.findIndex((rows) => rows === steps[shown])}
        padding={{ paddingHorizontal: margins?.side, paddingTop: margins?.top }}
      />
      {shown < steps.length - 1 && <MoreMark />}
      {ruler}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, userSelect: 'none' },
});
