import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

const PREFIX = 'topcard://';

/** Any app can open these links, so they only display something: none records, drafts or sends. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [PREFIX],
  // expo-auth-session consumes the sign-in redirect.
  filter: (url) => !url.startsWith(`${PREFIX}auth`),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Inbox: 'inbox', Todos: 'todos', Plans: 'plans', CleanUp: 'clean-up' } },
      Thread: 'thread/:accountId/:threadId',
      Settings: 'settings',
    },
  },
};
