import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {showError} from '../../components/notices';
import {refreshConditions, useConditions} from '../../stores/conditions';

/** For an empty list of conditions, which may also be still loading or have failed to load. */
export const NoConditions = ({skeleton}: {skeleton: ReactElement}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLoaded, error} = useConditions();
  if (!isLoaded) {
    return error ? (
      <ErrorState error={error} onRetry={() => refreshConditions().catch(showError)} />
    ) : (
      skeleton
    );
  }
  return (
    <EmptyState
      icon="bell-plus-outline"
      title={t('conditions.none')}
      hint={t('conditions.noneHint')}
      action={{
        icon: 'plus',
        label: t('conditions.create'),
        onPress: () => navigation.navigate('ConditionEditor'),
      }}
    />
  );
};
