import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Links } from '../types';

export const deviceLinks: Links = {
  /** Links come from mail, so schemes that could start another app's action are rejected. */
  async openUrl(url) {
    if (/^https?:\/\//i.test(url)) await openBrowserAsync(url);
    else if (/^(mailto|tel):/i.test(url)) await Linking.openURL(url);
    else throw new Error('url must use the http, https, mailto or tel scheme.');
  },
  openSystemSettings: () => Linking.openSettings(),
};
