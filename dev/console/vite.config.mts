import {mergeConfig} from 'vite';
import release from '../../console/vite.config.mjs';

export default mergeConfig(release, {
  root: import.meta.dirname,
  // Apart from the phone preview's cache, since the two servers run together.
  cacheDir: '../../node_modules/.vite/console',
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
});
