// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { enableScreens } from 'react-native-screens';

import type { Glyph } from '@/components/kit';
import { AnalyticsScreen } from '@/screens/AnalyticsScreen';
import { CatalogScreen } from '@/screens/CatalogScreen';
import { MyAccountScreen } from '@/screens/MyAccountScreen';
import { OrdersScreen } from '@/screens/OrdersScreen';
import type { TabRoutes } from '@/screens/routes';
import { WorkshopScreen } from '@/screens/WorkshopScreen';
import { useSupplyCart } from '@/stores/cart';

import { guardScreen } from './CrashGuard';
import { GlassTabBar } from './GlassTabBar';

// Off by default in a browser, where the keyboard would then reach the tabs that are hidden.
enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

function withIcon(Icon: Glyph) {
  return {
    tabBarIcon: ({ color, size, focused }: { color: string; size: number; focused: boolean }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2 : 1.6} />
    ),
  };
}

export function MainTabs() {
  const cartLines = useSupplyCart((cart) => cart.lines.length);
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GlassTabBar {...props} />}
    >
      <Tabs.Screen name="Workshop" component={WorkshopScreen} options={withIcon(PencilRuler)} />
      <Tabs.Screen
        name="Catalog"
        component={CatalogScreen}
        options={{ ...withIcon(Layers), tabBarBadge: cartLines }}
      />
      <Tabs.Screen name="Orders" component={OrdersScreen} options={withIcon(Package)} />
      <Tabs.Screen name="Analytics" component={AnalyticsScreen} options={withIcon(ChartColumn)} />
      <Tabs.Screen name="Account" component={MyAccountScreen} options={withIcon(CircleUserRound)} />
    </Tabs.Navigator>
  );
}
