import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8000;

/** End-to-end tests set these in localStorage before the page loads. */
function readBrowserSetting(name: 'apiUrl' | 'hideControls'): string | null {
  return Platform.OS === 'web' ? localStorage.getItem(`topcard.dev.${name}`) : null;
}

function getMetroHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export const devApiUrl: string =
  readBrowserSetting('apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${getMetroHostname()}:${DEV_SERVER_PORT}`;

export const areControlsHidden = readBrowserSetting('hideControls') !== null;
