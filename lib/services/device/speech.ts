import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import type { Speech, SpeechError, SpeechPermission } from '../speech';

const VOLUME_INTERVAL_MS = 80;
/** The module reports -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

/** Null marks an ordinary end, after which recognition can start again. */
const ERRORS: Record<ExpoSpeechRecognitionErrorCode, SpeechError | null> = {
  'no-speech': null,
  'speech-timeout': null,
  aborted: null,
  busy: null,
  // Android reports this when it is stopped before it has heard anything.
  client: null,
  'not-allowed': 'denied',
  network: 'network',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
  'bad-grammar': 'unavailable',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  unknown: 'unavailable',
};

function convertPermission(response: { granted: boolean; canAskAgain: boolean }): SpeechPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function getLanguage(): string {
  return getLocales()[0].languageTag;
}

export const deviceSpeech: Speech = {
  getLanguage,
  getPermission: async () => convertPermission(await recognizer.getPermissionsAsync()),
  async requestPermission() {
    // On Android even a granted request pauses the activity, which cancels the finger's hold.
    if ((await recognizer.getPermissionsAsync()).granted) return 'granted';
    return (await recognizer.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  listen(listener, hints) {
    let error: SpeechError | null = null;
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) => {
        if (results[0]) listener.onPhrase(results[0].transcript, isFinal);
      }),
      recognizer.addListener('volumechange', ({ value }) =>
        listener.onVolume(Math.min(1, Math.max(0, value / MAX_VOLUME))),
      ),
      // The module emits `end` after every `error`.
      recognizer.addListener('error', (event) => {
        error = ERRORS[event.error];
      }),
      recognizer.addListener('end', () => {
        removeListeners();
        listener.onEnd(error);
      }),
    ];
    function removeListeners() {
      subscriptions.forEach((subscription) => subscription.remove());
    }

    recognizer.start({
      lang: getLanguage(),
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      contextualStrings: [...hints],
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });

    return {
      stop: () => recognizer.stop(),
      abort() {
        removeListeners();
        recognizer.abort();
      },
    };
  },
};
