import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { breakpoints } from '@/constants/layout';
import { marginsOf } from '@/lib/reading/proportions';

const SHORT_HEIGHT = 480;

const upright = {
  titleSize: 20,
  noticeSize: 15,
  readoutSize: 14,
  previewSize: 20,
  previewLines: 2,
};
const sideways = { ...upright, previewSize: 18, previewLines: 1 };
const roomy = { titleSize: 26, noticeSize: 20, readoutSize: 17, previewSize: 28, previewLines: 1 };

type StageLayout = typeof upright & {
  /** A phone on its side, where height is scarce. */
  isShort: boolean;
  /** The lyrics' own side margin, for what lines up with them. */
  gutter: number;
};

export function useStageLayout(): StageLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isShort = height < SHORT_HEIGHT && width > height;
  const standing = width >= breakpoints.tablet ? roomy : upright;
  const gutter = marginsOf({ width: width - left - right, height }).side;
  return { ...(isShort ? sideways : standing), isShort, gutter };
}
