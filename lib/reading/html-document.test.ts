import { lightTheme } from '@/constants/theme';

import { buildHtmlDocument } from './html-document';

function getPolicy(allowsRemoteImages: boolean): string | undefined {
  const options = { fragment: '', colors: lightTheme.colors, fontScale: 1, allowsRemoteImages };
  return /Content-Security-Policy" content="([^"]+)"/.exec(buildHtmlDocument(options))?.[1];
}

test('the policy allows only embedded images by default', () => {
  expect(getPolicy(false)).toMatch(/^default-src 'none';.* img-src data:;/);
});

test('requesting images allows nothing but HTTPS images', () => {
  expect(getPolicy(true)).toBe(getPolicy(false)?.replace('img-src data:', 'img-src data: https:'));
});
