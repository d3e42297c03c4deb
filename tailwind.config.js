const { THEME_COLORS } = require('./src/theme/colors');

function buildColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--${name}`,
      hex
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

module.exports = {
  content: ['./App.tsx', './{src,phone,web}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, because Android cannot select a bundled font by weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map(name => [
          name,
          `rgb(var(--${name}) / <alpha-value>)`,
        ]),
      ),
    },
    extend: {
      fontFamily: {
        regular: ['Inter-Regular', 'sans-serif'],
        medium: ['Inter-Medium', 'sans-serif'],
        semibold: ['Inter-SemiBold', 'sans-serif'],
        bold: ['Inter-Bold', 'sans-serif'],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(THEME_COLORS.light),
        '.dark:root': buildColorVariables(THEME_COLORS.dark),
      }),
  ],
};
