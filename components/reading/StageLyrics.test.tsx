import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, Text, View } from 'react-native';

import { StageLyrics } from '@/components/reading/StageLyrics';
import { testFont } from '@/dev/testing/awkwardLyrics';
import { pagesOf } from '@/lib/lyrics/pages';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

jest.useFakeTimers();

const HIDDEN_TOO = { includeHiddenElements: true };
const LONG_PAGE = Array.from({ length: 40 }, (_, n) => `Line ${n + 1}`).join('\n');

const song = (...pages) => pagesOf(bodyFromPlainText(pages.join('\n---\n')));
const setSystemScale = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

let measured;
let zoom;

// Stands in for the layout that a phone lets a view read as soon as it is committed.
beforeEach(() => {
  [measured, zoom] = [[], 1];
  setSystemScale(1);
  Object.assign(View.prototype, {
    offsetWidth: 390,
    offsetHeight: 618,
    getBoundingClientRect() {
      return { width: StyleSheet.flatten(this.props.style).width * zoom };
    },
  });
  Text.prototype.getBoundingClientRect = function () {
    const { children, style } = this.props;
    const { fontSize, fontWeight } = StyleSheet.flatten(style);
    measured.push(children);
    return { width: testFont(children, fontWeight > 600 ? 'bold' : 'plain') * fontSize * zoom };
  };
});

function open(pages) {
  const onStepCounts = jest.fn();
  const props = { pages, pageIndex: 0, step: 0, fontScale: 1.5, hideChords: false, onStepCounts };
  render(<StageLyrics {...props} />);
  return {
    onStepCounts,
    show: (change) => screen.rerender(<StageLyrics {...props} {...change} />),
  };
}

test('fits every page before any layout event, and leaves no ruler behind', () => {
  const { onStepCounts } = open(song('W'.repeat(10), LONG_PAGE));
  expect(onStepCounts.mock.calls).toEqual([[[1, 3]]]);
  expect(screen.getByText(/./, HIDDEN_TOO)).toHaveStyle({ fontSize: 35 });
});

test('measures bold letters as bold', () => {
  open([[[{ text: 'W'.repeat(10), bold: true }]]]);
  expect(screen.UNSAFE_getAllByType(Text)[0].children[0]).toHaveStyle({ fontSize: 31 });
});

test('a turn or a step measures nothing, and the step is clamped', () => {
  const { show, onStepCounts } = open(song('Row me home', LONG_PAGE));
  measured = [];
  show({ pageIndex: 1 });
  expect(screen.getByText('Line 1')).toBeOnTheScreen();
  expect(screen.getByText('more')).toBeOnTheScreen();
  expect(screen.queryByText(/Row me home|Line 40/, HIDDEN_TOO)).toBeNull();

  show({ pageIndex: 1, step: 99 });
  expect(screen.getByText('Line 40')).toBeOnTheScreen();
  expect(screen.queryByText('more')).toBeNull();
  expect(measured).toEqual([]);
  expect(onStepCounts).toHaveBeenCalledTimes(1);
});

test('the following page is mounted hidden, and a turn reveals the same element', () => {
  const { show } = open(song('Row', 'Home'));
  act(() => jest.runOnlyPendingTimers());
  const prerendered = screen.getByText('Home', HIDDEN_TOO);
  expect(prerendered).not.toBeVisible();

  show({ pageIndex: 1 });
  expect(prerendered).toBeVisible();
  expect(screen.queryByText('Row')).toBeNull();
});

test('the previous page is mounted hidden, and a turn back reveals the same element', () => {
  const { show } = open(song('Row', 'Home'));
  show({ pageIndex: 1 });
  act(() => jest.runOnlyPendingTimers());
  const prerendered = screen.getByText('Row', HIDDEN_TOO);
  expect(prerendered).not.toBeVisible();

  show({ pageIndex: 0 });
  expect(prerendered).toBeVisible();
});

test('the next song measures only new letters: one for all Chinese, and Arabic by the word', () => {
  const { show } = open(song('row me home'));
  measured = [];
  show({ pages: song('more whom 夜船岸 بحر') });
  expect(measured).toEqual(['国', 'بحر']);
  expect(screen.getByText(/more whom/)).toBeOnTheScreen();
});

test('turning the phone refits the song', () => {
  const { onStepCounts } = open(song(LONG_PAGE));
  const layout = { width: 844, height: 280.2 };
  act(() => screen.root.props.onLayout({ nativeEvent: { layout } }));
  expect(onStepCounts.mock.calls).toEqual([[[3]], [[7]]]);
});

test("the system's text size is applied once, by the fitting", () => {
  open(song('Row'));
  act(() => setSystemScale(1.5));
  expect(screen.getByText('Row')).toHaveStyle({ fontSize: 55 });
  expect(screen.getByText('Row')).toHaveProp('allowFontScaling', false);
});

test('only a row that ends near the edge may shrink', () => {
  open(song('Row\nWWWWWWWWWW'));
  expect(screen.getByText('Row')).toHaveProp('adjustsFontSizeToFit', false);
  expect(screen.getByText(/WW/)).toHaveProp('adjustsFontSizeToFit', true);
});

test('a screen that is hidden, then grows into view, is measured at its true size', () => {
  zoom = 0;
  const { onStepCounts } = open(song('W'.repeat(10)));
  expect(onStepCounts).not.toHaveBeenCalled();
  expect(screen.queryByText('W')).toBeNull();

  zoom = 0.5;
  fireEvent(screen.getByText('W', HIDDEN_TOO), 'layout');
  expect(screen.getByText(/WW/)).toHaveStyle({ fontSize: 35 });
});
