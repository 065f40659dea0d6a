import { Mark } from '@tiptap/core';

import { lyricColors } from '@/constants/colors';

/** A colour kept by name, so that the editor and the stage can each draw their own shade of it. */
export const lyricColorMark = Mark.create({
  name: 'lyricColor',
  // Outermost, so that an underline takes the colour too.
  priority: 101,
  addAttributes: () => ({
    name: { rendered: false, parseHTML: (element: HTMLElement) => element.dataset.lyricColor },
  }),
  parseHTML: () => Object.keys(lyricColors).map((name) => ({ tag: `[data-lyric-color=${name}]` })),
  renderHTML: ({ mark }) => ['span', { 'data-lyric-color': mark.attrs.name }, 0],
});
