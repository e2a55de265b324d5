import {createRoot} from 'react-dom/client';
import {followDeviceColorScheme} from './colorScheme';

followDeviceColorScheme();

// The studio frames this same page at phone width, so the app gets a window of its own.
const phoneWidth = window.matchMedia('(max-width: 759px)');
phoneWidth.addEventListener('change', () => window.location.reload());

const loadPhone = () => import('./phone/Phone').then(({Phone}) => Phone);
const loadStudio = () => import('./studio/Studio').then(({Studio}) => Studio);

(phoneWidth.matches ? loadPhone() : loadStudio()).then(Page =>
  createRoot(document.getElementById('root')!).render(<Page />),
);
