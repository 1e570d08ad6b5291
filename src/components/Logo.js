import { Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../constants/theme';

const FRAME_PATH =
  'M13 23v-6a4 4 0 0 1 4-4h6M41 13h6a4 4 0 0 1 4 4v6M51 41v6a4 4 0 0 1-4 4h-6M23 51h-6a4 4 0 0 1-4-4v-6';
const LETTER_PATH = 'M27 23v18h13';

export function Logo({ size }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={64} height={64} rx={16} fill={colors.card} />
      <Path d={FRAME_PATH} stroke={colors.brand} strokeWidth={4} />
      <Path d={LETTER_PATH} stroke={colors.charcoal} strokeWidth={6} />
    </Svg>
  );
}
