// The stack of screens. Which of them exist follows the session: Sign-in, Profile setup, the rest.
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { useMemo } from 'react';

import { CalculatorScreen } from '@/screens/CalculatorScreen';
import { ItemPartsScreen } from '@/screens/ItemPartsScreen';
import { OrderScreen } from '@/screens/OrderScreen';
import { PartsScreen } from '@/screens/PartsScreen';
import { PayScreen } from '@/screens/PayScreen';
import { PortfolioEntryScreen } from '@/screens/PortfolioEntryScreen';
import { PortfolioScreen } from '@/screens/PortfolioScreen';
import { ProfileEditScreen } from '@/screens/ProfileEditScreen';
import { ProfileSetupScreen } from '@/screens/ProfileSetupScreen';
import { ProjectScreen } from '@/screens/ProjectScreen';
import { ProposalScreen } from '@/screens/ProposalScreen';
import type { StackRoutes } from '@/screens/routes';
import { SignInScreen } from '@/screens/SignInScreen';
import { SupplyCartScreen } from '@/screens/SupplyCartScreen';
import { UnsentScreen } from '@/screens/UnsentScreen';
import { useColors } from '@/theme';

import { guardScreen } from './CrashGuard';
import { LINKS } from './links';
import { MainTabs } from './MainTabs';
import type { Stage } from './useLaunch';

const Screens = createNativeStackNavigator<StackRoutes>();

const WINDOW_TITLE = {
  formatter: (options?: { title?: string }, route?: { name: string }) =>
    `${options?.title ?? route?.name} · ${Constants.expoConfig?.name}`,
};

export function RootStack({ stage }: { stage: Exclude<Stage, 'starting'> }) {
  const { scheme, page } = useColors();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: page },
    }),
    [scheme, page],
  );

  return (
    <NavigationContainer theme={theme} linking={LINKS} documentTitle={WINDOW_TITLE}>
      <Screens.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        {stage === 'sign_in' && (
          <Screens.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        )}
        {stage === 'profile_setup' && (
          <Screens.Screen
            name="ProfileSetup"
            component={ProfileSetupScreen}
            options={{ title: 'Welcome' }}
          />
        )}
        {stage === 'working' && (
          <>
            <Screens.Screen name="Tabs" component={MainTabs} />
            <Screens.Screen name="Project" component={ProjectScreen} />
            <Screens.Screen name="Calculator" component={CalculatorScreen} />
            <Screens.Screen name="Parts" component={PartsScreen} />
            <Screens.Screen
              name="ItemParts"
              component={ItemPartsScreen}
              options={{ title: 'Parts' }}
            />
            <Screens.Screen name="Proposal" component={ProposalScreen} />
            <Screens.Screen name="Cart" component={SupplyCartScreen} />
            <Screens.Screen name="Checkout" component={PayScreen} />
            <Screens.Screen name="Order" component={OrderScreen} />
            <Screens.Screen name="Portfolio" component={PortfolioScreen} />
            <Screens.Screen
              name="PortfolioEntry"
              component={PortfolioEntryScreen}
              options={{ title: 'Portfolio' }}
            />
            <Screens.Screen
              name="ProfileEdit"
              component={ProfileEditScreen}
              options={{ title: 'Account' }}
            />
            <Screens.Screen name="Unsent" component={UnsentScreen} />
          </>
        )}
      </Screens.Navigator>
    </NavigationContainer>
  );
}
