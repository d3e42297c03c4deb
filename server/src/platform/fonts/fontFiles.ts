import { readFileSync } from 'node:fs';
import type { FontName } from '@worksprig/core/designs';
import { create as parseFont, type Font } from 'fontkit';
import { resolvePackageFile, resolveServerPath } from '../paths';

/** Noto families from npm, in the order tried. "SC" also covers kana and traditional Han. */
const PACKAGED_FAMILIES = [
  ['noto-sans-hebrew', 'NotoSansHebrew'],
  ['noto-sans-thai', 'NotoSansThai'],
  ['noto-sans-devanagari', 'NotoSansDevanagari'],
  ['noto-sans-sc', 'NotoSansSC'],
  ['noto-sans-kr', 'NotoSansKR'],
  ['noto-emoji', 'NotoEmoji'],
];

const fontsByPath = new Map<string, Font>();

function loadFont(path: string): Font {
  const font = fontsByPath.get(path) ?? (parseFont(readFileSync(path)) as Font);
  fontsByPath.set(path, font);
  return font;
}

function getBundledFontPath(fontName: FontName): string {
  return resolveServerPath(`../src/assets/fonts/${fontName}.ttf`);
}

function listFallbackPaths(
  style: 'Regular' | 'Bold',
  weight: number,
): string[] {
  return [
    getBundledFontPath(`Inter-${style}`),
    getBundledFontPath(`NotoSansArabic-${style}`),
    ...PACKAGED_FAMILIES.map(([packageName, family]) =>
      resolvePackageFile(
        `@expo-google-fonts/${packageName}/${weight}${style}/${family}_${weight}${style}.ttf`,
      ),
    ),
  ];
}

const REGULAR_FALLBACK_PATHS = listFallbackPaths('Regular', 400);
const BOLD_FALLBACK_PATHS = listFallbackPaths('Bold', 700);

export function loadBundledFont(fontName: FontName): Font {
  return loadFont(getBundledFontPath(fontName));
}

/** Returns `fontName`, or the first fallback of its weight if only that has a glyph for `codePoint`. */
export function selectFont(fontName: FontName, codePoint: number): Font {
  const preferredPath = getBundledFontPath(fontName);
  const fallbackPaths = fontName.endsWith('Bold')
    ? BOLD_FALLBACK_PATHS
    : REGULAR_FALLBACK_PATHS;
  const path = [preferredPath, ...fallbackPaths].find(candidate =>
    loadFont(candidate).hasGlyphForCodePoint(codePoint),
  );
  return loadFont(path ?? preferredPath);
}
