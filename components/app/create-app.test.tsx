import { fireEvent, render, screen } from '@testing-library/react-native';

import { getFakeServices } from '@/test/fake-services';

import { createApp } from './create-app';

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

const RENDER_ERROR = new Error('Render failed.');

/** Renders the app with a component that throws until the returned function is called. */
function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let isFailing = true;
  const App = createApp(getFakeServices(), () => {
    if (isFailing) throw RENDER_ERROR;
    return null;
  });
  render(<App />);
  return () => (isFailing = false);
}

afterEach(() => jest.restoreAllMocks());

test('a fresh install opens on Welcome', async () => {
  const App = createApp(getFakeServices());

  render(<App />);

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('a rendering error is reported', async () => {
  renderCrashingApp();

  await screen.findByText('Topcard hit a problem');

  expect(getFakeServices().crashReports.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('the recovery screen starts the app again', async () => {
  const stopFailing = renderCrashingApp();
  const restartButton = await screen.findByRole('button', { name: 'Start again' });
  stopFailing();

  fireEvent.press(restartButton);

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
