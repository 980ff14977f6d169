import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, space } from '../theme';
import type { Option } from './Chips';
import { Label } from './Label';
import { Tappable } from './Tappable';

interface SegmentsProps<T> {
  options: Option<T>[];
  chosen: T;
  onChoose(value: NoInfer<T>): void;
}

export function Segments<T extends string>({
  options,
  chosen,
  onChoose,
}: SegmentsProps<T>) {
  return (
    <View role="tablist" style={styles.list}>
      {options.map(({ value, label }) => (
        <Tappable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <Label
            variant="label"
            color={value === chosen ? colors.brand : colors.muted}
            center
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.rule,
  },
  chosen: { borderColor: colors.brand },
});
