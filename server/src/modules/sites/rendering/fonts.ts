import { suggestSlug } from '@worksprig/core/common';
import { SITE_FONTS, type SiteTheme } from '@worksprig/core/sites';
import type { Router } from 'express';
import { resolvePackageFile } from '../../../platform/paths';

// A browser downloads a subset only when a heading uses its range.
const SUBSET_RANGES = {
  'latin-ext': 'U+0100-02BA,U+1E00-1EFF',
  latin: 'U+0000-00FF,U+0131,U+0152-0153,U+2000-206F,U+20AC,U+2122',
};

const FONT_FILES = SITE_FONTS.flatMap(font =>
  Object.entries(SUBSET_RANGES).map(([subset, unicodeRange]) => {
    const packageName = suggestSlug(font);
    const fileName = `${packageName}-${subset}-700-normal.woff2`;
    return {
      font,
      unicodeRange,
      urlPath: `/site-fonts/${fileName}`,
      packagePath: `@fontsource/${packageName}/files/${fileName}`,
    };
  }),
);

export const FONT_PATHS = FONT_FILES.map(file => file.urlPath);

export function buildFontFaces(font: SiteTheme['font']): string {
  return FONT_FILES.filter(file => file.font === font)
    .map(
      ({ urlPath, unicodeRange }) =>
        `@font-face{font-family:Heading;font-weight:700;font-display:swap;src:url(${urlPath});unicode-range:${unicodeRange}}`,
    )
    .join('');
}

export function registerFontRoutes(router: Router): void {
  for (const { urlPath, packagePath } of FONT_FILES) {
    router.get(urlPath, (_request, response) =>
      response.sendFile(resolvePackageFile(packagePath), {
        maxAge: '30d',
        dotfiles: 'allow',
      }),
    );
  }
}
