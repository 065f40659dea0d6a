import { render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CornerZone } from './CornerZone';

test('a long press calls onLongPress once', () => {
  const onLongPress = jest.fn();
  render(<CornerZone onTap={jest.fn()} onLongPress={onLongPress} />);

  fireGestureHandler(getByGestureTestId('corner-long-press'));

  expect(onLongPress).toHaveBeenCalledTimes(1);
});
