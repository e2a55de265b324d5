import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import type {ScreenProps} from '../../navigation/routes';
import {space} from '../../theme';

export const LegalScreen = ({route, navigation}: ScreenProps<'Legal'>) => {
  const {t} = useTranslation();
  const {title, sections} = t(`legal.${route.params.page}`, {returnObjects: true});
  return (
    <Screen scroll title={title}>
      <Card>
        {sections.map(({heading, text}) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" bold>
              {heading}
            </Text>
            <Text color="textMuted">{text}</Text>
          </View>
        ))}
      </Card>
      <TextButton label={t('support.title')} onPress={() => navigation.navigate('Support')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: {gap: space.xs},
});
