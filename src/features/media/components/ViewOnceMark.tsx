import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ColorToken, useTheme } from '@shared/theme';

/** The digit 1 in a dashed ring. */
export function ViewOnceMark({ size, color }: { size: number; color: ColorToken }): ReactElement {
  const stroke = useTheme().colors[color];
  const line = { stroke, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Circle {...line} cx={18} cy={18} r={16} strokeWidth={2.2} strokeDasharray="5.2 4.85" />
      <Path {...line} d="M14.8 14.6 18.8 11.8V24.2" strokeWidth={2.6} />
    </Svg>
  );
}
