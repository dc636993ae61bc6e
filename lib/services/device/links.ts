import { Linking } from 'react-native';

import { isAllowedUrl } from '../allowed-url';
import type { Links } from '../types';

export const deviceLinks: Links = {
  // Not an in-app browser: on iOS it has none of the user's sign-ins, and closes with the sheet
  // that opened it.
  async openUrl(url) {
    if (!isAllowedUrl(url)) throw new Error('url must use the http, https, mailto or tel scheme.');
    // Android matches schemes by case.
    await Linking.openURL(url.replace(/^[a-z]+/i, (scheme) => scheme.toLowerCase()));
  },
  openSystemSettings: () => Linking.openSettings(),
};
