import { QUEUE_COUNT_CAP, type Urgency } from '@himma/contract';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n';
import type { en } from '../i18n/en';
import { colors, radius, space, tones, type Tone } from '../theme';
import { Glyph, type Icon } from './Glyph';
import { Siren } from './icons';
import { Label } from './Label';

interface BadgeProps {
  title: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ title, tone = 'neutral', icon }: BadgeProps) {
  const { tint, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Glyph icon={icon} color={ink} size={14} />}
      <Label variant="tag" color={ink}>
        {title}
      </Label>
    </View>
  );
}

export type ShownStatus = keyof typeof en.status;

const statusTones: Record<ShownStatus, Tone> = {
  pending_review: 'warning',
  open: 'brand',
  funded: 'success',
  fulfilled: 'success',
  closed: 'neutral',
  rejected: 'danger',
  verified: 'success',
  awaiting_payment: 'warning',
  flagged: 'warning',
  paid: 'success',
  failed: 'danger',
  collection_requested: 'warning',
  collection_scheduled: 'brand',
  received: 'success',
  cancelled: 'neutral',
  awaiting_call: 'warning',
  appointment_scheduled: 'brand',
  donated: 'success',
  unconfirmed: 'warning',
  confirmed: 'success',
  declined: 'danger',
  reversed: 'neutral',
};

export function StatusBadge({ status }: { status: ShownStatus }) {
  const { t } = useLocale();
  return <Badge title={t(`status.${status}`)} tone={statusTones[status]} />;
}

const urgencyTones = {
  critical: 'danger',
  high: 'warning',
  normal: 'neutral',
} as const;

export function UrgencyBadge({ urgency }: { urgency: Urgency }) {
  const { t } = useLocale();
  return (
    <Badge
      title={t(`urgency.${urgency}`)}
      tone={urgencyTones[urgency]}
      icon={urgency === 'critical' ? Siren : undefined}
    />
  );
}

/** How many things wait. It shows nothing for none. */
export function CountBadge({
  count,
  tone = 'brand',
}: {
  count: number;
  tone?: Tone;
}) {
  const { format } = useLocale();
  return (
    count > 0 && (
      <View style={[styles.count, { backgroundColor: tones[tone].ink }]}>
        <Label
          variant="tag"
          color={colors.white}
          center
          maxFontSizeMultiplier={1.3}
        >
          {count < QUEUE_COUNT_CAP
            ? format.number(count)
            : `${format.number(QUEUE_COUNT_CAP - 1)}+`}
        </Label>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.panel,
  },
  count: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
