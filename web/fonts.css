/* The phone's four font families, all served from one variable font. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191,
    U+2193, U+2212;
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191,
    U+2193, U+2212;
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191,
    U+2193, U+2212;
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191,
    U+2193, U+2212;
}

/* Design fonts. A browser downloads one only when a design uses it. */
@font-face {
  font-family: PlayfairDisplay-Regular;
  font-display: swap;
  src: url('../src/assets/fonts/PlayfairDisplay-Regular.ttf');
}
@font-face {
  font-family: PlayfairDisplay-Bold;
  font-display: swap;
  src: url('../src/assets/fonts/PlayfairDisplay-Bold.ttf');
}
@font-face {
  font-family: Oswald-Regular;
  font-display: swap;
  src: url('../src/assets/fonts/Oswald-Regular.ttf');
}
@font-face {
  font-family: Oswald-Bold;
  font-display: swap;
  src: url('../src/assets/fonts/Oswald-Bold.ttf');
}
@font-face {
  font-family: Nunito-Regular;
  font-display: swap;
  src: url('../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  font-display: swap;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Caveat-Regular;
  font-display: swap;
  src: url('../src/assets/fonts/Caveat-Regular.ttf');
}
@font-face {
  font-family: Caveat-Bold;
  font-display: swap;
  src: url('../src/assets/fonts/Caveat-Bold.ttf');
}
@font-face {
  font-family: NotoSansArabic-Regular;
  font-display: swap;
  src: url('../src/assets/fonts/NotoSansArabic-Regular.ttf');
}
@font-face {
  font-family: NotoSansArabic-Bold;
  font-display: swap;
  src: url('../src/assets/fonts/NotoSansArabic-Bold.ttf');
}

/* Greek and Cyrillic, which the subsets above lack. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
  unicode-range: U+0370-052F;
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
  unicode-range: U+0370-052F;
}
