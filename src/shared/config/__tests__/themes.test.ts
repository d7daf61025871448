import {getAppearance, THEME_NAMES} from '../themes';

/** The relative luminance of WCAG 2. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', themeName => {
  const colors = getAppearance(themeName).light;

  it('has a contrast of 4.5:1 for primary and secondary text on every surface', () => {
    const surfaces = [colors.background, colors.surfacePressed, colors.surfaceVariant];

    const ratios = [colors.foreground, colors.textSecondary].flatMap(textColor =>
      surfaces.map(surface => getContrastRatio(textColor, surface)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 4.5:1 for error text on the page and in a banner', () => {
    const surfaces = [colors.background, colors.surfacePressed];

    const ratios = surfaces.map(surface => getContrastRatio(colors.error, surface));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 3:1 for outlines', () => {
    expect(getContrastRatio(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
