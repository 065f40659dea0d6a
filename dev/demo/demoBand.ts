import type { Arrangement } from './synthesizeTrack';

export interface DemoSong {
  /** Its lyrics are in `lyrics/`, under the title in kebab case. */
  title: string;
  note?: string;
  /** Undefined for a song without a track. */
  arrangement?: Arrangement;
}

function createArrangement(bpm: number, verse: string, chorus: string): Arrangement {
  return { bpm, verseChords: verse.split(' '), chorusChords: chorus.split(' ') };
}

export const DEMO_SONGS = [
  {
    title: 'Porch Light',
    note: 'Key of C. Everyone sings the gold lines.',
    arrangement: createArrangement(104, 'C Am F G', 'F C G C'),
  },
  {
    title: 'Borrowed Coat',
    note: 'A minor, brushes',
    arrangement: createArrangement(92, 'Am F C G', 'F C G Am'),
  },
  {
    title: 'The Last Bus to Anywhere',
    note: 'Key of A. Straight in after two bars.',
    arrangement: createArrangement(144, 'A D A E', 'D A E A'),
  },
  { title: 'Kitchen Radio', arrangement: createArrangement(112, 'G Em C D', 'C G D G') },
  {
    title: 'High Water Mark',
    note: 'Harmony on the green lines',
    arrangement: createArrangement(98, 'Em G D Em', 'C G D G'),
  },
  {
    title: 'Two Left Shoes',
    note: 'Duet: blue is the low voice, red the high',
    arrangement: createArrangement(132, 'C F C G', 'F C G C'),
  },
  { title: 'Night Shift Bakery', arrangement: createArrangement(108, 'Dm G C Am', 'F C G C') },
  {
    title: 'Swifts',
    note: 'Key of D. Let the last chord ring.',
    arrangement: createArrangement(120, 'D A Bm G', 'G D A D'),
  },
  { title: 'Slate and Rain', arrangement: createArrangement(88, 'Dm F C Dm', 'F C Am Dm') },
  { title: 'Spare Key', arrangement: createArrangement(100, 'G C Em D', 'C G D G') },
  { title: 'Haul the Morning In', note: 'Unaccompanied. Teach the room the gold lines.' },
  { title: 'Stack the Chairs', note: 'Encore, unplugged' },
] as const satisfies DemoSong[];

interface DemoSetlist {
  name: string;
  /** The gig is on this day of next week. Sunday is 0. */
  weekday: number;
  titles: (typeof DEMO_SONGS)[number]['title'][];
}

export const DEMO_SETLISTS: DemoSetlist[] = [
  {
    name: 'The Corn Exchange',
    weekday: 5,
    titles: [
      'The Last Bus to Anywhere',
      'Kitchen Radio',
      'Porch Light',
      'Borrowed Coat',
      'Slate and Rain',
      'Two Left Shoes',
      'Swifts',
      'Haul the Morning In',
      'High Water Mark',
      'Stack the Chairs',
    ],
  },
  {
    name: 'Saturday Market',
    weekday: 6,
    titles: ['Night Shift Bakery', 'Swifts', 'Spare Key', 'Kitchen Radio', 'Two Left Shoes'],
  },
];
