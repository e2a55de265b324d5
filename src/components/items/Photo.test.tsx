import {act, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {setNetwork} from '../../test/phone';
import {Photo} from './Photo';

test('a photo that failed while offline is requested again on reconnect', () => {
  setNetwork(false);
  render(<Photo url="https://a.example/1.jpg" />);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  act(() => setNetwork(true));
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({uri: 'https://a.example/1.jpg'});
});
