import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {navigationRef} from '../../navigation/navigationRef';
import type {TabParams} from '../../navigation/routes';
import {ConditionList} from '../conditions/ConditionList';
import {Feed} from './Feed';
import {WatchBanners} from './WatchBanners';

const SECTIONS = ['new', 'conditions'] as const;

export const WatchScreen = ({route, navigation}: BottomTabScreenProps<TabParams, 'Watch'>) => {
  const {t} = useTranslation();
  const shown = route.params?.section ?? 'new';
  const Section = shown === 'new' ? Feed : ConditionList;
  return (
    <Screen
      isTab
      title={
        <Segments
          options={SECTIONS}
          value={shown}
          labelOf={section => t(`watch.${section}`)}
          onChange={section => navigation.setParams({section})}
        />
      }
      actions={
        <IconButton
          icon="heart-outline"
          ground="fill"
          label={t('favourites.title')}
          onPress={() => navigationRef.navigate('Favourites')}
        />
      }>
      <Section banners={<WatchBanners />} />
    </Screen>
  );
};
