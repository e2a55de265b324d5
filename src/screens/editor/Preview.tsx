import {endpoints, MINUTE} from '@hayamimi/core';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SkippedBanner, skippedIn} from '../../components/items/SkippedBanner';
import type {SearchCriteria} from '../../components/items/useSearch';
import {Text} from '../../components/Text';
import {api} from '../../services/api';
import {useIsOffline} from '../../stores/connection';
import {space, useTheme} from '../../theme';
import {PreviewShelf, ShelfSkeleton} from './PreviewShelf';
import {useSettledCriteria} from './useSettledCriteria';

const Note = ({children}: {children: string}) => (
  <Text variant="detail" color="textMuted">
    {children}
  </Text>
);

const Findings = ({criteria}: {criteria: SearchCriteria}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {data, error, refetch, isPlaceholderData} = useQuery({
    queryKey: ['preview', criteria],
    queryFn: ({signal}) => api(endpoints.previewCriteria, {body: criteria, signal}),
    staleTime: MINUTE,
    // The last findings stay until the next arrive, so the fields below do not jump.
    placeholderData: keepPreviousData,
  });

  if (error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <ShelfSkeleton />;
  }

  const {matching, excluded, hasMore} = data;
  const skipped = skippedIn(data.marketplaces);
  const count = matching.length;
  return (
    <View aria-busy={isPlaceholderData} style={styles.stack}>
      {isPlaceholderData && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={styles.refreshIndicator}
        />
      )}
      {count > 0 && (
        <Note>{t(hasMore ? 'editor.preview.atLeast' : 'editor.preview.matching', {count})}</Note>
      )}
      {count === 0 && skipped.length === 0 && <Note>{t('editor.preview.none')}</Note>}
      <PreviewShelf items={matching} scope={criteria} />
      {excluded.length > 0 && <Note>{t('editor.preview.excluded', {count: excluded.length})}</Note>}
      <PreviewShelf items={excluded} scope={criteria} excluded />
      <SkippedBanner ids={skipped} onRetry={refetch} />
    </View>
  );
};

/** What the draft finds among the items on sale now, so that it can be tuned before it is saved. */
export const Preview = () => {
  const {t} = useTranslation();
  const criteria = useSettledCriteria();
  const offline = useIsOffline();
  return (
    <Card testID="preview" style={styles.stack}>
      <Text role="heading" variant="detail" bold>
        {t('editor.preview.title')}
      </Text>
      {criteria && !offline ? (
        <Findings criteria={criteria} />
      ) : (
        <Note>{t(offline ? 'editor.preview.offline' : 'editor.preview.idle')}</Note>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.sm},
  refreshIndicator: {position: 'absolute', top: 0, right: 0},
});
