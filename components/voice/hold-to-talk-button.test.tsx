import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushPromises, setAppState, startSignedInApp } from '@/test/app-data';
import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';

import { DictationBanner } from './dictation-banner';
import { HoldToTalkButton } from './hold-to-talk-button';
import { useDictation } from './use-dictation';

function Recorder({ onText }: { onText: (text: string) => void }) {
  const dictation = useDictation({ onText });
  return (
    <>
      <DictationBanner problem={dictation.problem} />
      <HoldToTalkButton dictation={dictation} />
    </>
  );
}

async function renderRecorder() {
  const onText = jest.fn();
  renderScreen(<Recorder onText={onText} />);
  await flushPromises();
  return { onText, speech: getFakeServices().speech, button: screen.getByTestId('hold-to-talk') };
}

test('delivers the text when a hold ends', async () => {
  const { button, speech, onText } = await renderRecorder();

  fireEvent(button, 'pressIn');
  await advanceTime(1_000);
  act(() => speech.hearPhrase('thursday works'));
  fireEvent(button, 'pressOut');

  expect(onText).toHaveBeenCalledWith('thursday works');
});

test('keeps listening after a tap', async () => {
  const { button, speech } = await renderRecorder();

  fireEvent(button, 'pressIn');
  fireEvent(button, 'pressOut');
  await advanceTime(1_000);

  expect(speech.isListening()).toBe(true);
});

test('starts and stops on a screen reader’s activation', async () => {
  const { button, speech, onText } = await renderRecorder();

  fireEvent(button, 'accessibilityAction');
  await flushPromises();
  act(() => speech.hearPhrase('thursday works'));
  fireEvent(button, 'accessibilityAction');

  expect(onText).toHaveBeenCalledWith('thursday works');
});

test('does not listen when the hold ended during the permission prompt', async () => {
  const { button, speech } = await renderRecorder();
  let grantPermission = () => {};
  speech.requestPermission = () =>
    new Promise((resolve) => (grantPermission = () => resolve('granted')));

  fireEvent(button, 'pressIn');
  await advanceTime(1_000);
  fireEvent(button, 'pressOut');
  grantPermission();
  await flushPromises();

  expect(speech.isListening()).toBe(false);
});

test('says when nothing was heard', async () => {
  const { button } = await renderRecorder();

  fireEvent(button, 'pressIn');
  await advanceTime(1_000);
  fireEvent(button, 'pressOut');

  expect(screen.getByText(/Nothing was heard/)).toBeOnTheScreen();
});

test('drops the Settings prompt after the permission is granted there', async () => {
  await startSignedInApp();
  getFakeServices().speech.setPermission('denied');
  const { speech } = await renderRecorder();
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();

  speech.setPermission('granted');
  await setAppState('active');

  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('releases the microphone when the screen closes', async () => {
  const { button, speech } = await renderRecorder();
  fireEvent(button, 'pressIn');
  await flushPromises();

  screen.unmount();

  expect(speech.isListening()).toBe(false);
});
