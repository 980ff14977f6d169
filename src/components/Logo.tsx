import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../assets/mark.json';
import { colors } from '../theme';

export function Logo() {
  return (
    <Svg aria-hidden width={88} height={88} viewBox="-22 -22 144 144">
      <Rect
        x={-22}
        y={-22}
        width={144}
        height={144}
        rx={40}
        fill={colors.brand}
      />
      <Path d={mark.path} fill={colors.white} fillRule="evenodd" />
    </Svg>
  );
}
