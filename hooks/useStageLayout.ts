import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants/layout';

interface StageLayout {
  /** A phone on its side, where height is scarce. */
  isShort: boolean;
  gutter: number;
  titleSize: number;
  noticeSize: number;
  previewSize: number;
  previewLines: number;
}

const SHORT_HEIGHT = 480;

const upright = {
  isShort: false,
  gutter: 20,
  titleSize: 20,
  noticeSize: 15,
  previewSize: 20,
  previewLines: 2,
};
const sideways = { ...upright, isShort: true, previewSize: 18, previewLines: 1 };
const roomy = {
  ...upright,
  gutter: 44,
  titleSize: 26,
  noticeSize: 20,
  previewSize: 28,
  previewLines: 1,
};

export function useStageLayout(): StageLayout {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_HEIGHT && width > height) return sideways;
  return width >= breakpoints.tablet ? roomy : upright;
}
