import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, for example from a toast action or a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
