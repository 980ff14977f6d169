import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../theme';
import { Glyph, type Icon } from './Glyph';
import { CircleAlert, CircleCheck, Info } from './icons';
import { Label } from './Label';
import { Column } from './Layout';

interface NoticeProps {
  text: string;
  /** Someone's own words under it, such as a reason. */
  quote?: string | null;
  tone?: Tone;
  icon?: Icon;
}

const icons = {
  brand: Info,
  neutral: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export function Notice({
  text,
  quote,
  tone = 'brand',
  icon = icons[tone],
}: NoticeProps) {
  const { tint, ink } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Glyph icon={icon} color={ink} />
      <Column gap="xs" grow align="flex-start">
        <Label variant={quote ? 'label' : 'body'} color={ink}>
          {text}
        </Label>
        {!!quote && (
          <Label reads="own" color={colors.body}>
            {quote}
          </Label>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
});
