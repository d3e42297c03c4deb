import Svg, { Path, Rect } from 'react-native-svg';
import { THEME_COLORS } from '../../theme/colors';

const { brand, 'on-action': white } = THEME_COLORS.light;

export function SprigMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={brand} />
      <Path
        d="M23 53c1-10 4-19 11-27"
        fill="none"
        stroke={white}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d="M33 28c-2-10 4-17 16-18 1 11-5 18-16 18ZM25 37c-8-1-12-7-11-16 9 1 13 7 11 16ZM29 43c3-7 10-10 19-7-3 8-10 11-19 7Z"
        fill={white}
      />
    </Svg>
  );
}
