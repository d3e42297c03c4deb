import { readFile } from 'node:fs/promises';
import { SITE_THEME_PRESETS, type SiteTheme } from '@worksprig/core/sites';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { resolveServerPath } from '../../../platform/paths';
import { buildFontFaces } from './fonts';

extend([a11yPlugin, mixPlugin]);

const INK_MIX_RATIOS = [0, 0.15, 0.3, 0.45, 0.6, 0.75];

/** Derives colours whose text contrast is at least 4.5, whichever colour the owner chose. */
export function derivePalette({
  name,
  color,
}: Pick<SiteTheme, 'name' | 'color'>) {
  const { pageColor, inkColor } = SITE_THEME_PRESETS[name];
  const tint = colord(pageColor).mix(color, 0.09).toHex();
  const readableAccent = INK_MIX_RATIOS.map(ratio =>
    colord(color).mix(inkColor, ratio).toHex(),
  ).find(candidate =>
    [pageColor, tint].every(background =>
      colord(candidate).isReadable(background),
    ),
  );
  return {
    page: pageColor,
    ink: inkColor,
    muted: colord(inkColor).mix(pageColor, 0.26).toHex(),
    outline: colord(inkColor).mix(pageColor, 0.5).toHex(),
    line: colord(inkColor).mix(pageColor, 0.85).toHex(),
    tint,
    accent: color,
    // Keeps a button visible when its colour is close to the page's.
    'accent-border':
      colord(color).contrast(pageColor) < 1.5 ? inkColor : 'transparent',
    'accent-text': readableAccent ?? inkColor,
    'on-accent': colord(color).isReadable('#FFFFFF') ? '#FFFFFF' : '#000000',
  };
}

export async function buildStylesheet(theme: SiteTheme): Promise<string> {
  const variables = Object.entries(derivePalette(theme)).map(
    ([name, value]) => `--${name}:${value}`,
  );
  const rules = await Promise.all(
    ['base', theme.name].map(name =>
      readFile(resolveServerPath(`assets/sites/${name}.css`), 'utf8'),
    ),
  );
  return `${buildFontFaces(theme.font)}:root{${variables.join(';')}}${rules.join('')}`.replace(
    /\s+/g,
    ' ',
  );
}
