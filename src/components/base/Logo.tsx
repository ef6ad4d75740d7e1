import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../config/theme';

export function Logo({ size }: { size: number }): React.JSX.Element {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Rect x={14} y={2} width={22} height={28} rx={4} fill={colors.logoPink} />
      <Rect x={9} y={6} width={22} height={28} rx={4} fill={colors.logoYellow} />
      <Rect x={4} y={10} width={22} height={28} rx={4} fill={colors.surface} />
      <Path
        d="M9.5 25l4 4 7.5-9"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
