import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// React Native libraries keep their browser code in `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated's hooks need the worklets Babel plugin, as they do under Metro. */
const worklets = (id: RegExp): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id, code: /worklet|useAnimated|useDerivedValue/},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
});

/** Stores and services are set up once at launch, so only components can be swapped in place. */
const restartOnLogicChange: Plugin = {
  name: 'restart-on-logic-change',
  hotUpdate({file, modules}) {
    if (file.endsWith('.ts') && modules.length > 0) {
      this.environment.hot.send({type: 'full-reload'});
      return [];
    }
  },
};

const libraries = {
  plugins: [worklets(/node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/)],
  moduleTypes: {'.js': 'jsx' as const},
  // Skia requires this Flow file lazily, only for Metro's numeric asset ids.
  external: ['react-native/Libraries/Image/AssetRegistry'],
};

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode === 'development')};
  return {
    root: import.meta.dirname,
    plugins: [react(), restartOnLogicChange, worklets(/^(?!.*node_modules).*\.tsx?$/)],
    define,
    resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
    optimizeDeps: {rolldownOptions: {...libraries, resolve: {extensions}, transform: {define}}},
    build: {target: 'esnext', rolldownOptions: libraries},
  };
});
