import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {StatusBar, View} from 'react-native';
import {AppNavigator} from '../../navigation/AppNavigator';
import {reportError} from '../../services/registry';
import type {Services} from '../../services/types';
import {startSync} from '../../sync/startSync';
import {themedStyles, useTheme} from '../../theme';
import {ErrorBoundary, Failure} from './ErrorBoundary';
import {prepareApp} from './prepareApp';

export const Launch = ({services}: {services: Services}) => {
  const styles = useStyles();
  const {dark} = useTheme();
  const {
    mutate: prepare,
    isSuccess,
    isError,
  } = useMutation({mutationFn: prepareApp, onError: reportError, gcTime: 0});

  useEffect(() => prepare(services), [prepare, services]);
  useEffect(() => (isSuccess ? startSync() : undefined), [isSuccess]);

  return (
    <View style={styles.page}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {isError && <Failure cause="storage" onRetry={() => prepare(services)} />}
      {isSuccess && (
        <ErrorBoundary>
          <AppNavigator />
        </ErrorBoundary>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
