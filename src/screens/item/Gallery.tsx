import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/items/Photo';
import {Tag} from '../../components/Tag';
import {radius, space, themedStyles} from '../../theme';

export const Gallery = ({urls}: {urls: (string | null)[]}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const pages = useRef<ScrollView>(null);
  const [size, setSize] = useState({width: 0, height: 0});
  const [page, setPage] = useState(0);
  const turn = (by: number) => pages.current?.scrollTo({x: (page + by) * size.width});

  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize({width: layout.width, height: layout.height})
      }>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        role="img"
        aria-label={t('item.photo', {number: page + 1, total: urls.length})}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({nativeEvent}) =>
          setPage(Math.round(nativeEvent.contentOffset.x / size.width) || 0)
        }>
        {urls.map((url, index) => (
          <Photo key={index} url={url} resizeMode="contain" style={size} />
        ))}
      </ScrollView>
      {page > 0 && (
        <IconButton
          icon="chevron-left"
          ground="surface"
          label={t('item.previousPhoto')}
          onPress={() => turn(-1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {page < urls.length - 1 && (
        <IconButton
          icon="chevron-right"
          ground="surface"
          label={t('item.nextPhoto')}
          onPress={() => turn(1)}
          style={[styles.arrow, styles.next]}
        />
      )}
      {urls.length > 1 && (
        <View style={styles.count}>
          <Tag label={`${page + 1} / ${urls.length}`} />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.fill,
  },
  arrow: {position: 'absolute', borderRadius: radius.pill, opacity: 0.85},
  previous: {left: space.sm},
  next: {right: space.sm},
  count: {position: 'absolute', right: space.md, bottom: space.md},
}));
