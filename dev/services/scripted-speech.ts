import { create } from 'zustand';

import type { Speech, SpeechError, SpeechListener, SpeechPermission } from '@/lib/services/speech';

const SPOKEN_VOLUME = 0.8;

/** A recogniser that hears what it is told to. The browser stand-in and Jest share it. */
export function createScriptedSpeech() {
  const useSession = create<{ listener: SpeechListener | null }>(() => ({ listener: null }));
  let permission: SpeechPermission = 'granted';

  function endSession(error: SpeechError | null = null) {
    const { listener } = useSession.getState();
    useSession.setState({ listener: null });
    listener?.onEnd(error);
  }

  const speech: Speech = {
    getLanguage: () => 'en-US',
    getPermission: async () => permission,
    requestPermission: async () => (permission === 'granted' ? 'granted' : 'denied'),
    listen(listener) {
      useSession.setState({ listener });
      return { stop: () => endSession(), abort: () => useSession.setState({ listener: null }) };
    },
  };

  return {
    ...speech,
    useSession,
    endSession,
    isListening: () => useSession.getState().listener !== null,
    setPermission(value: SpeechPermission) {
      permission = value;
    },
    hearPhrase(text: string, isFinal = true) {
      const { listener } = useSession.getState();
      listener?.onVolume(SPOKEN_VOLUME);
      listener?.onPhrase(text, isFinal);
    },
  };
}

export type ScriptedSpeech = ReturnType<typeof createScriptedSpeech>;

declare global {
  /** The browser stand-in, for end-to-end tests and the console. */
  var topcardSpeech: ScriptedSpeech;
}
