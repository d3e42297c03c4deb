import * as z from 'zod';
import { defineText, idSchema } from '../common';

export const SITE_THEME_NAMES = ['studio', 'journal', 'poster'] as const;
export const SITE_FONTS = [
  'Inter',
  'Nunito',
  'Playfair Display',
  'Oswald',
] as const;

export const siteThemeSchema = z.object({
  name: z.enum(SITE_THEME_NAMES),
  color: z
    .string()
    .trim()
    .regex(/^#[0-9a-fA-F]{6}$/, 'Enter a colour like #0F766E.'),
  /** The font of headings. Body text uses the visitor's system fonts. */
  font: z.enum(SITE_FONTS),
  logoFileId: idSchema.nullable().default(null),
  footerText: defineText(300).default(''),
});

export type SiteTheme = z.infer<typeof siteThemeSchema>;

interface ThemePreset extends Pick<SiteTheme, 'color' | 'font'> {
  label: string;
  description: string;
  pageColor: string;
  inkColor: string;
}

export const SITE_THEME_PRESETS: Record<SiteTheme['name'], ThemePreset> = {
  studio: {
    label: 'Studio',
    description: 'Bright and friendly',
    color: '#0F766E',
    font: 'Nunito',
    pageColor: '#FFFFFF',
    inkColor: '#16202A',
  },
  journal: {
    label: 'Journal',
    description: 'Warm and classic',
    color: '#7F1D1D',
    font: 'Playfair Display',
    pageColor: '#FAF6EE',
    inkColor: '#29221B',
  },
  poster: {
    label: 'Poster',
    description: 'Dark and bold',
    color: '#F5B947',
    font: 'Oswald',
    pageColor: '#111113',
    inkColor: '#F6F5F1',
  },
};

export function createSiteTheme(name: SiteTheme['name']): SiteTheme {
  const { color, font } = SITE_THEME_PRESETS[name];
  return { name, color, font, logoFileId: null, footerText: '' };
}

/** The colour and font follow the new theme, unless the user has chosen their own. */
export function switchSiteTheme(
  theme: SiteTheme,
  name: SiteTheme['name'],
): SiteTheme {
  const previous = SITE_THEME_PRESETS[theme.name];
  const next = SITE_THEME_PRESETS[name];
  return {
    ...theme,
    name,
    color: theme.color === previous.color ? next.color : theme.color,
    font: theme.font === previous.font ? next.font : theme.font,
  };
}
