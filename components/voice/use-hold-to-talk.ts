import { useRef, useState } from 'react';
import { Keyboard, type PressableProps } from 'react-native';

import { useServices } from '@/lib/services/context';

import type { Dictation } from './use-dictation';

const MAX_TAP_DURATION_MS = 350;
/** How far the finger may drift outside the button before the hold ends, in points. */
const DRIFT_ALLOWANCE = 160;

export type HoldToTalk = {
  pressableProps: Omit<PressableProps, 'style' | 'children'>;
  /** False while a dictation that began with a tap, or from code, continues hands-free. */
  isHeld: boolean;
};

/**
 * Holding dictates until release. A tap starts and the next tap stops, which is also what a
 * screen reader's activation does. The pressable must stay mounted during the dictation.
 */
export function useHoldToTalk(dictation: Dictation): HoldToTalk {
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  /** When the current press started a dictation; null when it began during one. */
  const startedAt = useRef<number | null>(null);

  return {
    isHeld,
    pressableProps: {
      pressRetentionOffset: DRIFT_ALLOWANCE,
      onPressIn() {
        startedAt.current = dictation.isActive ? null : clock.getNow().getTime();
        setIsHeld(true);
        dictation.start();
      },
      onPressOut() {
        const isStartingTap =
          startedAt.current !== null &&
          clock.getNow().getTime() - startedAt.current < MAX_TAP_DURATION_MS;
        setIsHeld(false);
        if (!isStartingTap) dictation.stop();
      },
      // After the release, because hiding the keyboard moves the button from under the finger.
      onPress: () => Keyboard.dismiss(),
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => (dictation.isActive ? dictation.stop() : dictation.start()),
    },
  };
}
