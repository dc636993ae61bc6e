import { areControlsHidden } from '../dev-settings';
import { createScriptedSpeech, type ScriptedSpeech } from './scripted-speech';

/** The part of the Web Speech API that is used; TypeScript's DOM library lacks it. */
type WebRecognizer = {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  onresult: (event: { resultIndex: number; results: SpeechRecognitionResultList }) => void;
  start(): void;
  abort(): void;
};

/** Feeds the microphone into `speech`. Where Web Speech fails, typed phrases still work. */
function connectMicrophone(speech: ScriptedSpeech, recognizer: WebRecognizer): void {
  recognizer.lang = speech.getLanguage();
  recognizer.continuous = true;
  recognizer.interimResults = true;
  recognizer.onresult = ({ resultIndex, results }) => {
    const changedResults = Array.from(results).slice(resultIndex);
    const readText = (isFinal: boolean) =>
      changedResults
        .filter((result) => result.isFinal === isFinal)
        .map((result) => result[0]?.transcript)
        .join('');
    if (readText(true)) speech.hearPhrase(readText(true));
    speech.hearPhrase(readText(false), false);
  };
  speech.useSession.subscribe(({ listener }) =>
    listener ? recognizer.start() : recognizer.abort(),
  );
}

export function createBrowserSpeech(): ScriptedSpeech {
  const speech = createScriptedSpeech();
  const { webkitSpeechRecognition: Recognizer } = globalThis as {
    webkitSpeechRecognition?: new () => WebRecognizer;
  };
  if (Recognizer && !areControlsHidden) connectMicrophone(speech, new Recognizer());
  globalThis.topcardSpeech = speech;
  return speech;
}
