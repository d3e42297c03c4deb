import { getFontName } from '@worksprig/core/designs';
import { SITE_THEME_PRESETS, type SiteTheme } from '@worksprig/core/sites';
import { Text, View } from 'react-native';

const LAYOUT_CLASSES = {
  studio: {
    frame: 'items-start',
    heading: '',
    accent: 'h-4 w-12 rounded-full',
  },
  journal: {
    frame: 'items-center',
    heading: 'text-center',
    accent: 'h-0.5 w-12',
  },
  poster: { frame: '', heading: 'uppercase', accent: '-mx-3 h-6' },
};

/** A decorative sample of a theme's ground, font and colour. */
export function ThemeThumbnail({
  theme,
  heading,
}: {
  theme: SiteTheme;
  heading: string;
}) {
  const { pageColor, inkColor } = SITE_THEME_PRESETS[theme.name];
  const classes = LAYOUT_CLASSES[theme.name];
  const headingStyle = {
    color: inkColor,
    fontFamily: getFontName({ fontFamily: theme.font, fontWeight: 'bold' }),
  };
  return (
    <View
      aria-hidden
      className={`h-24 justify-center gap-2 px-3 ${classes.frame}`}
      style={{ backgroundColor: pageColor }}
    >
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        className={`text-xl ${classes.heading}`}
        style={headingStyle}
      >
        {heading}
      </Text>
      <View
        className={classes.accent}
        style={{ backgroundColor: theme.color }}
      />
    </View>
  );
}
