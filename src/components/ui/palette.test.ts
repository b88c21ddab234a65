import { describe, expect, test } from 'vitest';
import { dark, light } from './palette';

// WCAG 2.2's definitions of relative luminance and contrast ratio.
function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const part = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(one: string, other: string) {
  const levels = [one, other].map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const below = (least: number, inks: string[], fills: string[]) =>
  inks.flatMap((ink) =>
    fills.filter((fill) => contrast(ink, fill) < least).map((fill) => `${ink} on ${fill}`),
  );

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries({ light, dark }))('%s', (_, colors) => {
  const { ground, surface, sunken, ink, muted, accent, danger, onAccent, edge } = colors;
  const tints = Object.values(colors.tints);

  test('text has a contrast of 4.5 on every ground and tint', () => {
    const fills = [ground, surface, sunken, ...tints.map(({ fill }) => fill)];
    expect(below(4.5, [ink, muted, accent, danger], fills)).toEqual([]);
    expect(tints.flatMap((tint) => below(4.5, [tint.ink], [tint.fill]))).toEqual([]);
  });

  test('text has a contrast of 4.5 on every filled control', () => {
    expect(below(4.5, [onAccent], [accent, danger, ink])).toEqual([]);
  });

  test('the edges of controls have a contrast of 3', () => {
    expect(below(3, [edge], [ground, surface, sunken])).toEqual([]);
  });
});
