import { ACCENTS } from '@/domain/preferences';

import { createColors, createTint } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUNDS = [
  'backgroundPrimary',
  'backgroundGrouped',
  'backgroundElevated',
  'backgroundControl',
  'backgroundDanger',
] as const;
const STATUS_COLORS = ['accent', 'success', 'warning', 'danger'] as const;
const TEXT_COLORS = [
  ...STATUS_COLORS,
  'textPrimary',
  'textSecondary',
  'syntaxKeyword',
  'syntaxProperty',
] as const;

function parseChannels(color: string) {
  return color.match(/[\da-f]{2}/g)!.map((channel) => parseInt(channel, 16) / 255);
}

function blendOver(translucentColor: string, background: string) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3]!;
  return parseChannels(background).map(
    (channel, index) => channels[index]! * alpha + channel * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function isReadable(textColor: string, backgroundChannels: number[]) {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= MIN_CONTRAST_RATIO;
}

const THEMES = (['light', 'dark'] as const).flatMap((scheme) =>
  ACCENTS.map((accent) => [scheme, accent] as const),
);

describe.each(THEMES)('the %s theme with accent %s', (scheme, accent) => {
  const colors = createColors(scheme, accent);

  test('every text colour is readable on every background', () => {
    const unreadablePairs = TEXT_COLORS.flatMap((text) =>
      BACKGROUNDS.filter((name) => !isReadable(colors[text], parseChannels(colors[name]))).map(
        (name) => `${text} on ${name}`,
      ),
    );

    expect(unreadablePairs).toEqual([]);
  });

  test('every status colour is readable on its own tint', () => {
    const unreadablePairs = STATUS_COLORS.flatMap((text) =>
      BACKGROUNDS.slice(0, 3)
        .filter(
          (name) => !isReadable(colors[text], blendOver(createTint(colors[text]), colors[name])),
        )
        .map((name) => `${text} on ${name}`),
    );

    expect(unreadablePairs).toEqual([]);
  });

  test('textOnAccent is readable on the accent and on danger', () => {
    const fills = [colors.accent, colors.danger];

    expect(fills.filter((fill) => !isReadable(colors.textOnAccent, parseChannels(fill)))).toEqual(
      [],
    );
  });
});
