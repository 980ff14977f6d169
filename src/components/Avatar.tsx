import { hasArabicScript, type BloodType } from '@himma/contract';
import { View } from 'react-native';
import { colors, tones } from '../theme';
import { Disc } from './Glyph';
import { Label } from './Label';

function initialsOf(name: string) {
  const letters = name.split(' ').map(word => [...word][0]);
  // Two Arabic letters side by side would join into a word.
  return letters
    .slice(0, hasArabicScript(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size }: { name: string; size: 48 | 80 | 100 }) {
  return (
    <View aria-hidden>
      <Disc size={size} color={colors.brandTrack}>
        <Label
          variant={size > 48 ? 'title' : 'lead'}
          color={colors.brand}
          maxFontSizeMultiplier={1}
        >
          {initialsOf(name)}
        </Label>
      </Disc>
    </View>
  );
}

export function BloodDisc({
  type,
  size = 56,
}: {
  type: BloodType;
  size?: 56 | 80;
}) {
  return (
    <Disc size={size} color={tones.danger.tint}>
      <Label
        variant={size > 56 ? 'title' : 'heading'}
        color={tones.danger.ink}
        reads="ltr"
        maxFontSizeMultiplier={1.1}
      >
        {type}
      </Label>
    </Disc>
  );
}
