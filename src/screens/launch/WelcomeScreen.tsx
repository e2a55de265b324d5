import {useTranslation} from 'react-i18next';
import {Image, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import type {ScreenProps} from '../../navigation/routes';
import {reportError} from '../../services/registry';
import {askForNotifications} from '../../stores/permission';
import {useShown} from '../../stores/shown';
import {radius, space, themedStyles} from '../../theme';

const POINTS = [
  {name: 'watch', icon: 'radar'},
  {name: 'alert', icon: 'bell-ring-outline'},
  {name: 'auction', icon: 'gavel'},
] as const;

export const WelcomeScreen = ({navigation}: ScreenProps<'Welcome'>) => {
  const styles = useStyles();
  const {t} = useTranslation();

  const enter = () => {
    useShown.setState({welcome: true});
    navigation.reset({routes: [{name: 'Tabs'}]});
  };

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.pitch}>
          <View style={styles.brand}>
            <Image aria-hidden source={mark} style={styles.mark} />
            <Text variant="title" color="accentText">
              Hayamimi
            </Text>
            <Text role="heading" variant="headline" centered>
              {t('launch.headline')}
            </Text>
          </View>
          {POINTS.map(({name, icon}) => (
            <View key={name} style={styles.point}>
              <View style={styles.disc}>
                <Icon name={icon} color="accentText" />
              </View>
              <View style={styles.words}>
                <Text bold>{t(`launch.${name}.title`)}</Text>
                <Text variant="detail" color="textMuted">
                  {t(`launch.${name}.hint`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <View style={styles.actions}>
          <Button
            label={t('launch.allow')}
            onPress={() => askForNotifications().catch(reportError).then(enter)}
          />
          <Button variant="secondary" label={t('common.notNow')} onPress={enter} />
          <TextButton label={t('launch.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Text variant="caption" color="textMuted" centered>
            {t('core.independenceNotice')}
          </Text>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  content: {flexGrow: 1, padding: space.xl, paddingBottom: space.lg, gap: space.xl},
  pitch: {flexGrow: 1, justifyContent: 'center', gap: space.lg},
  brand: {alignItems: 'center', gap: space.xs, marginBottom: space.md},
  mark: {width: 80, height: 80, marginBottom: space.xs, borderRadius: radius.sheet},
  point: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  disc: {padding: space.md, borderRadius: radius.pill, backgroundColor: colors.accentSoft},
  words: {flex: 1},
  actions: {gap: space.sm},
}));
