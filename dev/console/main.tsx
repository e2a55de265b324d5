import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../../console/src/App';
import {testLoginFor} from './testLogin';

const signIn = {apple: testLoginFor('apple'), google: testLoginFor('google')};

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App services={{signIn}} />
  </StrictMode>,
);
