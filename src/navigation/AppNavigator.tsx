import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {ItemMenu} from '../components/items/ItemMenu';
import {DeleteAccountScreen} from '../screens/account/DeleteAccountScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {ConditionItemsScreen} from '../screens/conditions/ConditionItemsScreen';
import {LapseDialog} from '../screens/conditions/LapseDialog';
import {LimitPrompt} from '../screens/conditions/LimitPrompt';
import {EditorScreen} from '../screens/editor/EditorScreen';
import {FavouritesScreen} from '../screens/favourites/FavouritesScreen';
import {ItemScreen} from '../screens/item/ItemScreen';
import {WelcomeScreen} from '../screens/launch/WelcomeScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {PriceAnalysisScreen} from '../screens/prices/PriceAnalysisScreen';
import {ConsoleCodeScreen} from '../screens/settings/console/ConsoleCodeScreen';
import {LegalScreen} from '../screens/settings/LegalScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import {services} from '../services/registry';
import {useShown} from '../stores/shown';
import {navigationRef, openNotificationTarget} from './navigationRef';
import type {StackParams} from './routes';
import {Tabs} from './Tabs';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParams>();

export const AppNavigator = () => {
  const theme = useNavigationTheme();
  const [isReady, setReady] = useState(false);

  useEffect(
    () => (isReady ? services().notifier.onPress(openNotificationTarget) : undefined),
    [isReady],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <Stack.Navigator
        initialRouteName={useShown.getState().welcome ? 'Tabs' : 'Welcome'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="ConditionItems"
          component={ConditionItemsScreen}
          getId={({params}) => params.conditionId}
        />
        <Stack.Screen name="ConditionEditor" component={EditorScreen} />
        <Stack.Screen name="ItemDetail" component={ItemScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen
          name="PriceAnalysis"
          component={PriceAnalysisScreen}
          // From iOS 26 any rightward drag goes back by default, including one across the chart.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="ConsoleCode" component={ConsoleCodeScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
      <ItemMenu />
      <LimitPrompt />
      <LapseDialog />
    </NavigationContainer>
  );
};
