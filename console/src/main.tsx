import {createRoot} from 'react-dom/client';
import {App} from './App';
import {AppleSignIn} from './services/AppleSignIn';
import {GoogleSignIn} from './services/GoogleSignIn';

createRoot(document.getElementById('root')!).render(
  <App services={{signIn: {apple: AppleSignIn, google: GoogleSignIn}}} />,
);
