// Every route and its parameters. Screens take their types from here and never import navigation.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ProfilePart = 'business' | 'pricing' | 'cutting';

export type TabRoutes = {
  Workshop: undefined;
  Catalog: undefined;
  Orders: undefined;
  Analytics: undefined;
  Account: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileEdit: { part?: ProfilePart } | undefined;
  Unsent: undefined;
  Project: { projectId?: string } | undefined;
  Calculator: { projectId: string; itemId?: string };
  Parts: { projectId: string };
  ItemParts: { projectId: string; itemId: string };
  Proposal: { projectId: string };
  Cart: undefined;
  Checkout: undefined;
  Order: { orderId: string; placed?: boolean };
  Portfolio: undefined;
  PortfolioEntry: { projectId: string };
};

export type ScreenProps<Name extends keyof StackRoutes | keyof TabRoutes> =
  Name extends keyof StackRoutes
    ? NativeStackScreenProps<StackRoutes, Name>
    : Name extends keyof TabRoutes
      ? CompositeScreenProps<
          BottomTabScreenProps<TabRoutes, Name>,
          NativeStackScreenProps<StackRoutes>
        >
      : never;

/** For the parts of a screen, which get no navigation prop. */
export function useAppNavigation() {
  return useNavigation() as unknown as NativeStackNavigationProp<StackRoutes>;
}
