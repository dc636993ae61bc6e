import type { SpeechError, SpeechSession } from '@/lib/services/speech';
import type { Services } from '@/lib/services/types';

/** How long a stopped recogniser may take to deliver its last phrase. */
const STOP_TIMEOUT_MS = 2_500;
const MAX_DURATION_MS = 3 * 60_000;
/** A recogniser that keeps ending this soon after it starts is broken, not hearing silence. */
const MIN_SESSION_DURATION_MS = 500;
const MAX_FAILED_START_COUNT = 3;

export type Transcript = { finalText: string; interimText: string };

export type RecordingListener = {
  onTranscript(transcript: Transcript): void;
  onVolume(level: number): void;
  /** Called once, with everything that was heard, also after an error. */
  onFinish(text: string, error: SpeechError | null): void;
};

export type Recording = { stop(): void; abort(): void };

function joinPhrases(...phrases: string[]): string {
  return phrases.filter(Boolean).join(' ');
}

/** Listens until `stop`, across as many recogniser sessions as that takes. */
export function startRecording(
  { speech, clock, timers }: Pick<Services, 'speech' | 'clock' | 'timers'>,
  listener: RecordingListener,
  hints: readonly string[],
): Recording {
  let finalText = '';
  let interimText = '';
  let session: SpeechSession | null = null;
  let isStopping = false;
  let failedStartCount = 0;
  let cancelTimer = timers.schedule(stop, MAX_DURATION_MS);

  function handlePhrase(text: string, isFinal: boolean) {
    failedStartCount = 0;
    // A recogniser can finalise a phrase with no text after reporting it as interim.
    if (isFinal) finalText = joinPhrases(finalText, text.trim() || interimText);
    interimText = isFinal ? '' : text.trim();
    listener.onTranscript({ finalText, interimText });
  }

  function startSession() {
    const startedAt = clock.getNow().getTime();
    function handleEnd(error: SpeechError | null) {
      session = null;
      const isFailedStart = clock.getNow().getTime() - startedAt < MIN_SESSION_DURATION_MS;
      failedStartCount = isFailedStart ? failedStartCount + 1 : 0;
      if (error || isStopping) return finish(error);
      if (failedStartCount >= MAX_FAILED_START_COUNT) return finish('unavailable');
      if (interimText) handlePhrase(interimText, true);
      startSession();
    }
    session = speech.listen(
      { onPhrase: handlePhrase, onVolume: listener.onVolume, onEnd: handleEnd },
      hints,
    );
  }

  function stop() {
    if (isStopping) return;
    isStopping = true;
    cancelTimer();
    cancelTimer = timers.schedule(() => finish(null), STOP_TIMEOUT_MS);
    session?.stop();
  }

  function abort() {
    isStopping = true;
    cancelTimer();
    session?.abort();
    session = null;
  }

  function finish(error: SpeechError | null) {
    abort();
    listener.onFinish(joinPhrases(finalText, interimText), error);
  }

  startSession();
  return { stop, abort };
}
