import {MARKETPLACE_IDS} from '@hayamimi/core';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card, Divider} from '../../components/Card';
import {ListHeading} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {MarketplaceBadge} from '../../components/MarketplaceBadge';
import {Row} from '../../components/Row';
import {TextButton} from '../../components/TextButton';
import {clearRecentSearches, useRecentSearches} from '../../stores/recentSearches';
import {space} from '../../theme';

export const RecentSearches = ({onChoose}: {onChoose(keyword: string): void}) => {
  const {t} = useTranslation();
  const keywords = useRecentSearches(state => state.keywords);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {keywords.length === 0 ? (
        <EmptyState
          icon="store-search-outline"
          title={t('search.start')}
          hint={t('search.startHint')}>
          <View style={styles.badges}>
            {MARKETPLACE_IDS.map(id => (
              <MarketplaceBadge key={id} id={id} />
            ))}
          </View>
        </EmptyState>
      ) : (
        <>
          <ListHeading label={t('search.recent')}>
            <TextButton label={t('search.clearRecent')} onPress={clearRecentSearches} />
          </ListHeading>
          <Card flush>
            {keywords.map((keyword, index) => (
              <Fragment key={keyword}>
                {index > 0 && <Divider />}
                <Row icon="history" label={keyword} onPress={() => onChoose(keyword)} />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg, paddingTop: space.md},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: 240,
    gap: space.sm,
    marginTop: space.sm,
  },
});
