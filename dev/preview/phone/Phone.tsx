import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import '../fonts.css';
import {Banners} from './Banners';
import {browserServices} from './browserServices';
import './phone.css';
import {SystemPrompt} from './SystemPrompt';

document.documentElement.classList.toggle('framed', window.frameElement !== null);
document.documentElement.lang = browserServices.locale.languageTag();

// A phone has Skia and the fonts before the app's first line runs.
await Promise.all([
  LoadSkiaWeb({locateFile: () => canvasKitUrl}),
  ...Array.from(document.fonts, font => font.load()),
]);
const {default: App} = await import('../../../App');

export const Phone = () => (
  <>
    <App services={browserServices} />
    <Banners />
    <SystemPrompt />
  </>
);
