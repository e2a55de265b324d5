import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

export const NoConditions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
