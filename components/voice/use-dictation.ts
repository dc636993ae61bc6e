import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/lib/services/context';
import type { SpeechError } from '@/lib/services/speech';

import { startRecording, type Recording, type Transcript } from './recording';

const VOLUME_SMOOTHING_MS = 100;
const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' };

export type DictationProblem = SpeechError | 'nothing_heard';

export type Dictation = Transcript & {
  /** True from `start` until the text has been delivered. */
  isActive: boolean;
  /** Why the last dictation ended badly; `denied` lasts until the permission is granted. */
  problem: DictationProblem | null;
  /** The input level, from 0 to 1. */
  volume: SharedValue<number>;
  start(): void;
  stop(): void;
};

type DictationOptions = {
  /** Receives everything that was heard, if anything, even when an error ended the dictation. */
  onText: (text: string) => void;
  /** Names that the speaker is likely to say. */
  hints?: readonly string[];
};

export function useDictation({ onText, hints = [] }: DictationOptions): Dictation {
  const services = useServices();
  const [isActive, setIsActive] = useState(false);
  const [transcript, setTranscript] = useState(EMPTY_TRANSCRIPT);
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const volume = useSharedValue(0);
  /** A symbol stands for one permission request, which `stop` can withdraw. */
  const recording = useRef<Recording | symbol | null>(null);
  const onTextRef = useRef(onText);
  useEffect(() => {
    onTextRef.current = onText;
  });

  useEffect(() => {
    async function refreshPermission() {
      const permission = await services.speech.getPermission();
      if (permission === 'denied') setProblem('denied');
      if (permission === 'granted')
        setProblem((current) => (current === 'denied' ? null : current));
    }
    void refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      // The user may be returning from Settings.
      if (state === 'active') void refreshPermission();
      if (state === 'background' && typeof recording.current === 'object')
        recording.current?.stop();
    });
    return () => {
      subscription.remove();
      if (typeof recording.current === 'object') recording.current?.abort();
      recording.current = null;
    };
  }, [services]);

  function finish(nextProblem: DictationProblem | null) {
    recording.current = null;
    volume.set(0);
    setIsActive(false);
    setProblem(nextProblem);
  }

  async function start() {
    if (recording.current) return;
    const request = Symbol('permission request');
    recording.current = request;
    setIsActive(true);
    setProblem(null);
    setTranscript(EMPTY_TRANSCRIPT);
    const permission = await services.speech.requestPermission();
    if (permission !== 'granted') return finish('denied');
    if (recording.current !== request) return;

    services.haptics.play('impact');
    recording.current = startRecording(
      services,
      {
        onTranscript: setTranscript,
        onVolume: (level) => volume.set(withTiming(level, { duration: VOLUME_SMOOTHING_MS })),
        onFinish(text, error) {
          finish(error ?? (text ? null : 'nothing_heard'));
          if (text) onTextRef.current(text);
        },
      },
      hints,
    );
  }

  function stop() {
    if (typeof recording.current === 'symbol') finish(null);
    else recording.current?.stop();
  }

  return { ...transcript, isActive, problem, volume, start: () => void start(), stop };
}
