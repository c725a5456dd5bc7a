import { areaTints, type Area } from './palettes';
import { skies } from './skies';
import { getTint, getTrackColor, themes } from './theme';

const MINIMUM_CONTRAST = 4.5;
const AREAS = Object.keys(areaTints) as Area[];

/** Returns the RGB channels, from 0 to 1, of `#RRGGBB[AA]` layers painted in order. */
function composeLayers(layers: string[]) {
  return [0, 1, 2].map((channel) =>
    layers.reduce((below, layer) => {
      const readByte = (index: number) =>
        parseInt(`${layer}ff`.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return readByte(channel) * readByte(3) + below * (1 - readByte(3));
    }, 0),
  );
}

/** WCAG 2's relative luminance. */
function computeLuminance(layers: string[]) {
  const [red = 0, green = 0, blue = 0] = composeLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listWeakPairs(textColors: string[], fills: string[][]) {
  return textColors
    .flatMap((text) =>
      fills.map((fill) => {
        const ratio = (computeLuminance([text]) + 0.05) / (computeLuminance(fill) + 0.05);
        return { text, fill: fill.join(' '), contrast: Math.max(ratio, 1 / ratio) };
      }),
    )
    .filter(({ contrast }) => contrast < MINIMUM_CONTRAST);
}

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors, colorScheme }) => {
  const { background, surface, surfaceMuted, text, textMuted } = colors;
  const hues = [colors.accent, colors.warning, colors.success, ...Object.values(colors.area)];

  test('every text colour is readable on every plain fill', () => {
    expect(
      listWeakPairs([text, textMuted, ...hues], [[background], [surface], [surfaceMuted]]),
    ).toEqual([]);
  });

  test('text is readable on the dawn and day skies', () => {
    const fills = Object.values(skies[colorScheme]).flatMap(({ gradient }) => gradient.slice(0, 2));
    expect(
      listWeakPairs(
        [text],
        fills.map((fill) => [fill]),
      ),
    ).toEqual([]);
  });

  test('a label is readable on every button colour', () => {
    expect(
      listWeakPairs(
        [colors.onAccent],
        hues.map((hue) => [hue]),
      ),
    ).toEqual([]);
  });

  test.each(AREAS)('text is readable on the %s card and glow', (area) => {
    const fills = [
      [surface, getTint(area, 'fill')],
      [background, getTint(area, 'glow')],
    ];
    expect(listWeakPairs([text, textMuted, colors.area[area]], fills)).toEqual([]);
  });

  test.each(AREAS)('a segmented control is readable on the %s glow', (area) => {
    const track = [background, getTint(area, 'glow'), getTrackColor(colors)];
    expect(listWeakPairs([text, textMuted], [track])).toEqual([]);
  });
});
