import {QueryClientProvider} from '@tanstack/react-query';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {NoticeHost} from './src/components/notices';
import {i18n} from './src/i18n';
import {Launch} from './src/screens/launch/Launch';
import {queryClient} from './src/services/queryClient';
import type {Services} from './src/services/types';
import {ThemeProvider} from './src/theme';

const App = ({services}: {services: Services}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <Launch services={services} />
            <NoticeHost />
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
