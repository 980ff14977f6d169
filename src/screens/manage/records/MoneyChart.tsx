import type { Overview } from '@himma/contract';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Entry, Label, Row } from '../../../components';
import { useLocale } from '../../../i18n';
import { colors, space } from '../../../theme';

const HEIGHT = 140;

/** Stacked bars: card is solid and at the foot, cash is outlined and on top. */
export function MoneyChart({ days }: Pick<Overview, 'days'>) {
  const { t, format } = useLocale();
  const peak = Math.max(...days.map(day => day.card_iqd + day.cash_iqd));

  return (
    <Card>
      <Column gap="xs">
        <Label variant="caption" muted>
          {format.money(peak)}
        </Label>
        <View style={styles.plot}>
          {days.map(day => (
            <View
              key={day.day}
              accessible
              role="img"
              aria-label={t('overview.bar', day)}
              style={styles.bar}
            >
              {(['cash', 'card'] as const).map(
                method =>
                  day[`${method}_iqd`] > 0 && (
                    <View
                      key={method}
                      style={[
                        styles[method],
                        {
                          height: Math.max(
                            3,
                            (day[`${method}_iqd`] / peak) * HEIGHT,
                          ),
                        },
                      ]}
                    />
                  ),
              )}
            </View>
          ))}
        </View>
        <Row spread>
          {[days[0], days[days.length - 1]].map(({ day }) => (
            <Label key={day} variant="caption" muted>
              {format.day(day)}
            </Label>
          ))}
        </Row>
      </Column>
      {(['card', 'cash'] as const).map(method => (
        <Row key={method}>
          <View style={[styles[method], styles.key]} />
          <Column grow>
            <Entry
              name={t(`method.${method}`)}
              value={format.money(
                days.reduce((sum, day) => sum + day[`${method}_iqd`], 0),
              )}
            />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    gap: space.xs,
    height: HEIGHT + 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  bar: { flex: 1, justifyContent: 'flex-end', gap: 1 },
  card: { borderRadius: 3, backgroundColor: colors.brand },
  cash: {
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.brandLight,
    backgroundColor: colors.brandTrack,
  },
  key: { width: 14, height: 14 },
});
