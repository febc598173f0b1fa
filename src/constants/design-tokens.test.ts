import { darkColors, gradients, inverseColors, lightColors, type ColorName } from './design-tokens';

const MIN_TEXT_CONTRAST = 4.5;
const STATES = ['success', 'warning', 'danger', 'info'] as const;
const TEXT_COLORS = ['text', 'textSecondary', ...STATES] as const;

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function isReadable(foreground: string, background: string): boolean {
  const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) >= MIN_TEXT_CONTRAST;
}

describe('text contrast', () => {
  const pairs: [ColorName, ColorName][] = [
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ...STATES.map((state): [ColorName, ColorName] => [state, `${state}Container`]),
    ...(['background', 'surface', 'surfaceMuted'] as const).flatMap((surface) =>
      TEXT_COLORS.map((text): [ColorName, ColorName] => [text, surface]),
    ),
  ];

  it.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('meets WCAG AA in the %s appearance', (_appearance, colors) => {
    expect(pairs.filter(([text, surface]) => !isReadable(colors[text], colors[surface]))).toEqual(
      [],
    );
  });

  it.each(Object.values(gradients).flat())('meets WCAG AA on the gradient stop %s', (stop) => {
    expect(TEXT_COLORS.filter((text) => !isReadable(inverseColors[text], stop))).toEqual([]);
  });
});
