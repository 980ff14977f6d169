import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. More than 1 shows as full. */
  share: number;
  /** Its name for a screen reader. Leave it out where the words beside it say the same. */
  label?: string;
  tone?: Tone;
}

export function ProgressBar({
  share,
  label,
  tone = share < 1 ? 'brand' : 'success',
}: ProgressBarProps) {
  const percent = Math.min(100, Math.floor(share * 100));
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {share > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: tones[tone].fill },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.rule,
  },
  fill: { minWidth: 8, borderRadius: radius.pill },
});
