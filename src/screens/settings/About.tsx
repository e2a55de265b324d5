import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import mark from '../../../assets/mark.png';
import {Text} from '../../components/Text';
import {space} from '../../theme';

export const About = ({accountId}: {accountId: string | undefined}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.about}>
      <Image aria-hidden source={mark} style={styles.mark} />
      <Text variant="detail" color="textMuted" centered>
        {t('core.independenceNotice')}
      </Text>
      {!!accountId && (
        <Text variant="caption" color="textMuted" centered selectable>
          {t('settings.accountId', {id: accountId})}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  about: {alignItems: 'center', gap: space.md, paddingTop: space.lg, paddingHorizontal: space.sm},
  mark: {width: 44, height: 44},
});
