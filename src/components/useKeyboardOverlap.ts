import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** How many points of the window's bottom edge the keyboard covers. */
export function useKeyboardOverlap(): number {
  const windowHeight = useSafeAreaFrame().height;
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports a `screenY` of 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardTop ? Math.max(0, windowHeight - keyboardTop) : 0;
}
