import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv', 'bin', 'python');

/** Keeps the Expo CLI from needing a network, an account or a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
