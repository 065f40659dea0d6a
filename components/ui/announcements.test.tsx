import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TrackLevel } from '@/components/song/TrackLevel';

import { Banner } from './Banner';
import { Field } from './Field';
import { OverlayHeading } from './OverlayHeading';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announce.mockClear());

/** Android reads its live regions, so an explicit announcement would be spoken twice. */
function expectAnnouncedOnIos(text) {
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [[text]] : []);
}

test('a field error is a native live region', async () => {
  await render(<Field label="Title" error="Enter a title." />);
  expect(screen.getByText('Enter a title.')).toHaveProp('accessibilityLiveRegion', 'assertive');
});

test('VoiceOver announces a field error', async () => {
  await render(<Field label="Title" error="Enter a title." />);
  expectAnnouncedOnIos('Enter a title.');
});

test('VoiceOver announces an error banner', async () => {
  await render(<Banner status="error" message="This device is full." />);
  expectAnnouncedOnIos('This device is full.');
});

test('VoiceOver announces the track level only when it changes', async () => {
  await render(<TrackLevel level={1} onChange={jest.fn()} />);
  await screen.rerender(<TrackLevel level={0.9} onChange={jest.fn()} />);
  expectAnnouncedOnIos('90%');
});

test('the screen reader moves to the heading of a sheet', async () => {
  await render(<OverlayHeading>Stage settings</OverlayHeading>);
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});
