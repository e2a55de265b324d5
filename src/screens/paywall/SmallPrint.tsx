import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {space} from '../../theme';

const PAGES = ['terms', 'privacy'] as const;

export const SmallPrint = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="caption" color="textMuted" centered>
        {t('paywall.renewal')}
      </Text>
      <View style={styles.links}>
        {PAGES.map(page => (
          <TextButton
            key={page}
            label={t(`legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', {page})}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl},
});
