// Each screen's address in a browser, so that Back, Forward and reload keep their meaning.
import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackRoutes } from '@/screens/routes';

export const LINKS: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    // Puts the tabs under a reloaded screen, so that it has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ProfileSetup: 'welcome',
      Tabs: {
        screens: {
          Workshop: '',
          Catalog: 'catalog',
          Orders: 'orders',
          Analytics: 'analytics',
          Account: 'account',
        },
      },
      ProfileEdit: 'account/edit/:part?',
      Unsent: 'unsent',
      Project: 'project/:projectId?',
      Calculator: 'project/:projectId/item/:itemId?',
      Parts: 'project/:projectId/parts',
      ItemParts: 'project/:projectId/parts/:itemId',
      Proposal: 'project/:projectId/proposal',
      Cart: 'cart',
      Checkout: 'checkout',
      Order: { path: 'orders/:orderId', parse: { placed: (text) => text === 'true' } },
      Portfolio: 'portfolio',
      PortfolioEntry: 'portfolio/:projectId',
    },
  },
};
