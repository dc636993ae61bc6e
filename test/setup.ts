import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';

import { useSheetStore } from '@/components/ui/sheet';
import '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { useToastStore } from '@/lib/stores/toast-store';

import { installFakeServices } from './fake-services';

setUpTests();

// A finite gcTime leaves a timer running, which keeps Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// By default observers are notified on a timer, which fires after a test's act() has ended.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  installFakeServices();
  queryClient.clear();
  useSheetStore.setState(useSheetStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  await AsyncStorage.clear();
});
