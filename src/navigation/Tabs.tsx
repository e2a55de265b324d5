import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {SearchScreen} from '../screens/search/SearchScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {WatchScreen} from '../screens/watch/WatchScreen';
import {useUnreadLabel} from '../stores/unread';
import {fonts, themedStyles, typeScale, useTheme} from '../theme';
import type {TabParams} from './routes';

const BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

const tabIcon =
  (selected: IconName, idle: IconName) =>
  ({focused}: {focused: boolean}) => (
    <Icon name={focused ? selected : idle} color={focused ? 'primary' : 'textMuted'} />
  );

const ICONS = {
  Search: tabIcon('magnify', 'magnify'),
  Watch: tabIcon('bell', 'bell-outline'),
  Settings: tabIcon('cog', 'cog-outline'),
};

export const Tabs = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  const unread = useUnreadLabel();
  return (
    <Tab.Navigator
      initialRouteName="Watch"
      backBehavior="initialRoute"
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ICONS[route.name],
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: {height},
      })}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Watch"
        component={WatchScreen}
        options={
          unread
            ? {tabBarBadge: unread, tabBarAccessibilityLabel: t('watch.tabUnread', {unread})}
            : {}
        }
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

const useStyles = themedStyles(colors => ({
  label: {...typeScale.caption, fontFamily: fonts.bold, includeFontPadding: false},
  badge: {start: 18, end: 'auto', fontFamily: fonts.bold, fontSize: 11, color: colors.surface},
}));
