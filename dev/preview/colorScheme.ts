import {useDevice} from './useDevice';

const DARK = '(prefers-color-scheme: dark)';

const matchMedia = window.matchMedia.bind(window);

export const browserColorScheme = () => (matchMedia(DARK).matches ? 'dark' : 'light');

/**
 * The app follows the system's theme, which a page cannot change. So the media query that reports
 * it answers with the panel's choice. Call this before React Native loads.
 */
export function followDeviceColorScheme() {
  const query = Object.defineProperty(matchMedia(DARK), 'matches', {
    get: () => (useDevice.getState().colorScheme ?? browserColorScheme()) === 'dark',
  });
  window.matchMedia = media => (media === DARK ? query : matchMedia(media));

  const apply = () => {
    document.documentElement.style.colorScheme = useDevice.getState().colorScheme ?? '';
    query.dispatchEvent(new MediaQueryListEvent('change', {matches: query.matches}));
  };
  apply();
  useDevice.subscribe(apply);
}
