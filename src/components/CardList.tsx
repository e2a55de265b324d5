import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState, type PropsWithChildren, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  Keyboard,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, TOUCH_TARGET, useTheme} from '../theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {showError} from './notices';
import {Text} from './Text';

interface Props<Row> extends Omit<FlatListProps<Row>, 'onRefresh' | 'onEndReached'> {
  onRefresh?(): Promise<unknown>;
  /** Given while there are further pages. */
  more?: {load(): void; hasFailed: boolean; needsTap?: boolean} | null;
  ref?: RefObject<FlatList<Row> | null>;
}

const Gap = () => <View style={styles.gap} />;

const More = ({load, hasFailed, needsTap}: NonNullable<Props<unknown>['more']>) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (needsTap && !hasFailed) {
    return <Button variant="secondary" label={t('common.loadMore')} onPress={load} />;
  }
  return hasFailed ? (
    <Banner
      rounded
      icon="cloud-alert-outline"
      message={t('common.moreFailed')}
      action={{label: t('common.retry'), onPress: load}}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
  );
};

/** A screen's list of cards, of any length. Only the rows near the window are drawn. */
export const CardList = <Row extends {id: string}>({onRefresh, more, ref, ...list}: Props<Row>) => {
  const {colors} = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const [refreshing, setRefreshing] = useState(false);
  const ownRef = useRef<FlatList<Row>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  const refresh = async () => {
    setRefreshing(true);
    await onRefresh?.().catch(showError);
    setRefreshing(false);
  };

  return (
    <FlatList
      ref={listRef}
      // With no row to take the focus, a keyboard could not scroll it.
      tabIndex={list.data?.length ? undefined : 0}
      ItemSeparatorComponent={Gap}
      ListFooterComponent={more && <More {...more} />}
      ListFooterComponentStyle={styles.more}
      onEndReached={() => more && !more.hasFailed && !more.needsTap && more.load()}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...list}
    />
  );
};

/** A line above a list that counts or names its rows, with controls at its end. */
export const ListHeading = ({label, children}: PropsWithChildren<{label: string}>) => (
  <View style={styles.heading}>
    <Text variant="detail" bold color="textMuted" style={styles.label}>
      {label}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.md},
  gap: {height: space.md},
  more: {paddingTop: space.lg},
  heading: {
    minHeight: TOUCH_TARGET,
    marginTop: -space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  label: {flexGrow: 1},
});
