import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { lyricFaces, measuringSize } from '@/constants/lyricFaces';
import { samplesOf, summedWidth } from '@/lib/reading/letterSamples';
import type { ReadLine } from '@/lib/reading/readPage';
import type { TextWidth } from '@/lib/reading/textWidth';

export interface TextMeasure {
  /** Undefined until the ruler has been read, which is before the next paint. */
  widthOf?: TextWidth;
  /** To be rendered anywhere. It shows nothing. */
  ruler?: ReactNode;
}

const RULER_WIDTH = 1000;

/**
 * A phone measures text only by laying it out. So each letter that the pages use is laid out once,
 * unseen, and read in the same frame; words are the sum of their letters.
 */
export function useTextWidth(pages: readonly (readonly ReadLine[])[]): TextMeasure {
  const [widths, setWidths] = useState<ReadonlyMap<string, number>>(new Map());
  const samples = useMemo(() => samplesOf(pages), [pages]);
  const unknown = useMemo(() => samples.filter(({ key }) => !widths.has(key)), [samples, widths]);
  // Made anew for each song, so that the words it remembers go with the song.
  const widthOf = useMemo(
    () => (unknown.length === 0 ? summedWidth(widths) : undefined),
    [unknown, widths],
  );
  const ruler = useRef<View>(null);
  const letters = useRef<(Text | null)[]>([]);

  const readRuler = useCallback(() => {
    if (!ruler.current) return;
    // Inside a dialog that is still growing, everything measures too small by the same share.
    const zoom = ruler.current.getBoundingClientRect().width / RULER_WIDTH;
    // A hidden screen has no layout. The ruler is read when it gets one.
    if (zoom === 0) return;
    const measured = unknown.map(({ key }, index): [string, number] => {
      const width = letters.current[index]?.getBoundingClientRect().width ?? 0;
      return [key, width / zoom / measuringSize];
    });
    setWidths((known) => new Map([...known, ...measured]));
  }, [unknown]);
  useLayoutEffect(readRuler, [readRuler]);

  if (widthOf) return { widthOf };
  return {
    ruler: (
      <View ref={ruler} aria-hidden onLayout={readRuler} style={styles.ruler}>
        {unknown.map(({ key, text, face }, index) => (
          <Text
            key={key}
            ref={(letter) => void (letters.current[index] = letter)}
            allowFontScaling={false}
            style={[styles.letter, lyricFaces[face]]}
          >
            {text}
          </Text>
        ))}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', width: RULER_WIDTH, opacity: 0 },
  letter: { position: 'absolute', fontSize: measuringSize },
});
