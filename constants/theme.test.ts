import { darkTheme, lightTheme, type ColorName } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS = ['text', 'textSecondary', 'link', 'success', 'warning', 'danger'] as const;
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted', 'primaryTint'] as const;

type ColorPair = [text: ColorName, background: ColorName];

const TEXT_ON_BACKGROUND: ColorPair[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface): ColorPair => [text, surface])),
  ['text', 'surfaceRaised'],
  ['text', 'warningTint'],
  ['textSecondary', 'warningTint'],
  ['onToast', 'toast'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'dangerFill'],
  ['toastAction', 'toast'],
];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(...colors: [string, string]): number {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('the $scheme theme', ({ colors, tones }) => {
  test.each(TEXT_ON_BACKGROUND)('%s is legible on %s', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(Object.entries(tones))('%s is legible on its tint', (_name, tone) => {
    expect(computeContrast(tone.foreground, tone.background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(Object.entries(tones))('%s is legible on a panel', (_name, tone) => {
    expect(computeContrast(tone.foreground, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
