export type SpeechPermission = 'granted' | 'denied' | 'undetermined';

export type SpeechError = 'denied' | 'unavailable' | 'network' | 'interrupted';

export type SpeechListener = {
  /** Reports the current phrase. After a final one, the next call starts a new phrase. */
  onPhrase(text: string, isFinal: boolean): void;
  /** `level` is from 0 to 1. */
  onVolume(level: number): void;
  /** Called once. A recogniser may end by itself, after silence, with no error. */
  onEnd(error: SpeechError | null): void;
};

export type SpeechSession = {
  /** Stops recording. The last phrase and `onEnd` follow. */
  stop(): void;
  /** Stops at once. The listener is not called again. */
  abort(): void;
};

export type Speech = {
  /** Returns the BCP 47 tag of the language that is recognised. */
  getLanguage(): string;
  getPermission(): Promise<SpeechPermission>;
  /** Asks the user if the system still allows it. */
  requestPermission(): Promise<SpeechPermission>;
  /** `hints` are names that the speaker is likely to say. */
  listen(listener: SpeechListener, hints: readonly string[]): SpeechSession;
};
