import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { deviceSpeech } from './speech';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-localization', () => ({
  getCalendars: () => [{}],
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

function emitEvent(name: string, event: unknown = null) {
  mockListeners.get(name)?.(event);
}

function listen() {
  const listener = { onPhrase: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  return { ...listener, session: deviceSpeech.listen(listener, ['Priya Nair']) };
}

test('starts continuous recognition in the phone’s language, with the hints', () => {
  listen();

  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-GB', continuous: true, contextualStrings: ['Priya Nair'] }),
  );
});

test('reports the best transcript of a result', () => {
  const { onPhrase } = listen();

  emitEvent('result', { isFinal: true, results: [{ transcript: 'yes' }, { transcript: 'yet' }] });

  expect(onPhrase.mock.calls).toEqual([['yes', true]]);
});

test('scales the volume to between 0 and 1', () => {
  const { onVolume } = listen();

  for (const value of [-2, 5, 10]) emitEvent('volumechange', { value });

  expect(onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
});

test.each([
  ['no-speech', null],
  ['not-allowed', 'denied'],
  ['language-not-supported', 'unavailable'],
])('ends once with %s as %s', (error, expected) => {
  const { onEnd } = listen();

  emitEvent('error', { error });
  emitEvent('end');
  emitEvent('end');

  expect(onEnd.mock.calls).toEqual([[expected]]);
});

test('reports nothing after an abort', () => {
  const { session, onEnd } = listen();

  session.abort();
  emitEvent('end');

  expect(onEnd).not.toHaveBeenCalled();
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a missing permission with canAskAgain %s as %s', async (canAskAgain, expected) => {
  (recognizer.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false, canAskAgain });

  expect(await deviceSpeech.getPermission()).toBe(expected);
});

test('does not request a permission that is already granted', async () => {
  (recognizer.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  expect(await deviceSpeech.requestPermission()).toBe('granted');
  expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
});
