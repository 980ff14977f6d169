import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { IconDisc } from '../../components';
import { Check, Clock, X } from '../../components/icons';
import { colors, tones } from '../../theme';

const icons = { success: Check, warning: Clock, danger: X };
const palette = [
  colors.brandLight,
  tones.warning.fill,
  tones.success.fill,
  colors.brandEdge,
];
// Each piece's x, y and turn.
// prettier-ignore
const confetti = [[22, 30, 20], [48, 8, 70], [8, 76, 120], [30, 122, 45], [208, 24, 150], [184, 6, 30], [224, 70, 60], [202, 118, 100]];

export function ResultEmblem({ tone }: { tone: keyof typeof icons }) {
  return (
    <View aria-hidden style={styles.stage}>
      {tone === 'success' && (
        <Svg width={240} height={140} style={StyleSheet.absoluteFill}>
          {confetti.map(([x, y, turn], at) => (
            <Rect
              key={at}
              x={x}
              y={y}
              width={11}
              height={6}
              rx={2}
              fill={palette[(at + (at > 3 ? 1 : 0)) % palette.length]}
              transform={`rotate(${turn} ${x + 5} ${y + 3})`}
            />
          ))}
        </Svg>
      )}
      <IconDisc icon={icons[tone]} tone={tone} size={140} halo />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: 240, alignItems: 'center' },
});
