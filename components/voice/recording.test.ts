import { getFakeServices } from '@/test/fake-services';

import { startRecording } from './recording';

function start() {
  const services = getFakeServices();
  const listener = { onTranscript: jest.fn(), onVolume: jest.fn(), onFinish: jest.fn() };
  return { ...services, ...listener, recording: startRecording(services, listener, []) };
}

test('keeps both phrases and restarts when the recogniser ends between them', () => {
  const { speech, clock, recording, onFinish } = start();

  speech.hearPhrase('thursday works');
  clock.advance(3_000);
  speech.endSession();
  speech.hearPhrase(' see you then');
  recording.stop();

  expect(onFinish.mock.calls).toEqual([['thursday works see you then', null]]);
});

test('keeps an unfinished phrase across a restart', () => {
  const { speech, recording, onFinish } = start();

  speech.hearPhrase('thursday', false);
  speech.endSession();
  speech.hearPhrase('works', false);
  recording.stop();

  expect(onFinish).toHaveBeenCalledWith('thursday works', null);
});

test('replaces an interim phrase instead of repeating it', () => {
  const { speech, onTranscript } = start();

  speech.hearPhrase('thirst', false);
  speech.hearPhrase('thursday works', false);

  expect(onTranscript).toHaveBeenLastCalledWith({ finalText: '', interimText: 'thursday works' });
});

test('delivers what was heard before an error', () => {
  const { speech, onFinish } = start();

  speech.hearPhrase('thursday works');
  speech.endSession('interrupted');

  expect(onFinish).toHaveBeenCalledWith('thursday works', 'interrupted');
});

test('gives up on a recogniser that keeps ending at once', () => {
  const { speech, onFinish } = start();

  for (let count = 0; count < 3; count++) speech.endSession();

  expect(onFinish).toHaveBeenCalledWith('', 'unavailable');
});

test('finishes when a stopped recogniser never ends', () => {
  const { speech, clock } = getFakeServices();
  const listen = speech.listen;
  speech.listen = (...parameters) => ({ ...listen(...parameters), stop: jest.fn() });
  const { recording, onFinish } = start();
  speech.hearPhrase('thursday works', false);

  recording.stop();
  clock.advance(2_500);

  expect(onFinish).toHaveBeenCalledWith('thursday works', null);
});

test('stops by itself after three minutes', () => {
  const { speech, clock } = start();

  clock.advance(3 * 60_000);

  expect(speech.isListening()).toBe(false);
});
