import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Inbox: undefined;
  Todos: { segment?: 'todos' | 'later' | 'recent' } | undefined;
  Plans: undefined;
  CleanUp: { segment?: 'backlog' | 'senders' } | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  ConsentRefused: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { startListening?: boolean; queryId?: string } | undefined;
  Thread: { accountId: string; threadId: string };
  Compose: {
    mode: 'reply' | 'reply_all' | 'forward' | 'new';
    accountId?: string;
    threadId?: string;
    messageId?: string;
    draftId?: string;
  };
  Bundle: undefined;
  BacklogRun: { runId: string };
  Settings: undefined;
  AccountSettings: { accountId: string };
  PrivacySettings: undefined;
  PlanSettings: undefined;
  MutedAndBlocked: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging it types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
