import {createRoot} from 'react-dom/client';
import {followDeviceColorScheme} from './colorScheme';
import {switchToSampleAccount} from './reinstall';

// The studio frames this same page at phone width, so the app gets a window of its own.
const phoneWidth = window.matchMedia('(max-width: 799px)');
phoneWidth.addEventListener('change', () => window.location.reload());

const loadPhone = () => import('./phone/Phone').then(({Phone}) => Phone);
const loadStudio = () => import('./studio/Studio').then(({Studio}) => Studio);

async function start() {
  followDeviceColorScheme();
  if (window.location.pathname === '/sample') {
    window.history.replaceState(null, '', '/');
    await switchToSampleAccount().catch(reportError);
  }
  const Page = await (phoneWidth.matches ? loadPhone() : loadStudio());
  createRoot(document.getElementById('root')!).render(<Page />);
}

void start();
