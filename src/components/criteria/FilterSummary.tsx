import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BAR_FONT_SCALE, space} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {TextButton} from '../TextButton';

/** The filters in effect under a search bar, with a button that clears them. */
export const FilterSummary = ({phrases, onClear}: {phrases: string[]; onClear(): void}) => {
  const {t} = useTranslation();
  return (
    phrases.length > 0 && (
      <View style={styles.summary}>
        <Icon name="filter-variant" size={18} />
        <Text
          variant="detail"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.phrases}>
          {phrases.join(' · ')}
        </Text>
        <TextButton label={t('criteria.clearFilters')} onPress={onClear} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs},
  phrases: {flex: 1},
});
