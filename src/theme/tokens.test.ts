import { palettes } from '@/theme/tokens';

const TEXT_BACKGROUNDS = {
  foreground: [
    'background',
    'card',
    'note',
    'highlight',
    'info-soft',
    'success-soft',
    'danger-soft',
  ],
  'muted-foreground': [
    'background',
    'card',
    'muted',
    'primary-soft',
    'success-soft',
    'danger-soft',
  ],
  'primary-foreground': ['primary'],
  'primary-text': ['background', 'card', 'primary-soft'],
  info: ['card', 'info-soft'],
  success: ['card', 'success-soft'],
  danger: ['background', 'card', 'danger-soft'],
};

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it.each(Object.entries(TEXT_BACKGROUNDS))(
    'gives %s text a contrast of 4.5',
    (text, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(palette[text], palette[background]) < 4.5,
      );
      expect(failingBackgrounds).toEqual([]);
    },
  );
});
