import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDictation } from '@/components/voice/use-dictation';
import { useServices } from '@/lib/services/context';

export const END_OF_SPEECH_MS = 1_500;
/** Includes the time that the system's permission prompt is shown. */
export const NO_SPEECH_TIMEOUT_MS = 15_000;

type VoiceQueryOptions = {
  startsListening: boolean;
  /** `isComplete` is false when the user chose to go on with the keyboard. */
  onText: (text: string, isComplete: boolean) => void;
};

/** Dictation of one question, which ends by itself when the user stops speaking. */
export function useVoiceQuery({ startsListening, onText }: VoiceQueryOptions) {
  const { timers } = useServices();
  const [hasTried, setHasTried] = useState(startsListening);
  const prefersKeyboard = useRef(false);
  const dictation = useDictation({ onText: (text) => onText(text, !prefersKeyboard.current) });
  const startDictation = useEffectEvent(dictation.start);
  const stopDictation = useEffectEvent(dictation.stop);

  useEffect(() => {
    if (startsListening) startDictation();
  }, [startsListening]);

  const { isActive } = dictation;
  const heardText = dictation.finalText + dictation.interimText;
  useEffect(() => {
    if (!isActive) return;
    const delayMs = heardText ? END_OF_SPEECH_MS : NO_SPEECH_TIMEOUT_MS;
    return timers.schedule(() => stopDictation(), delayMs);
  }, [timers, isActive, heardText]);

  return {
    dictation,
    isActive,
    /** A denied microphone is mentioned only to a user who has tried to speak. */
    problem: hasTried ? dictation.problem : null,
    dismissProblem: () => setHasTried(false),
    start() {
      prefersKeyboard.current = false;
      setHasTried(true);
      dictation.start();
    },
    switchToKeyboard() {
      prefersKeyboard.current = true;
      setHasTried(false);
      dictation.stop();
    },
  };
}
