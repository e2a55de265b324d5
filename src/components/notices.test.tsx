import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {NoticeHost} from './notices';

const WINDOW_HEIGHT = 640;
const KEYBOARD_HEIGHT = 300;

const getBottomOffset = () => screen.UNSAFE_getByType(FlashMessage).props.position.bottom;

test('notices stay above the keyboard while it is open', () => {
  render(<NoticeHost />);
  const restingOffset = getBottomOffset();

  const endCoordinates = {screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT};
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates}));
  expect(getBottomOffset()).toBe(restingOffset + KEYBOARD_HEIGHT);

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(getBottomOffset()).toBe(restingOffset);
});
