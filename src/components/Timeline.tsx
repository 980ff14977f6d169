import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n';
import { colors, space, tones } from '../theme';
import { Card, Section } from './Card';
import { Disc, Glyph } from './Glyph';
import { Check, X } from './icons';
import { Label } from './Label';
import { Column } from './Layout';

export interface Step {
  title: string;
  state: 'done' | 'now' | 'stopped' | 'toCome';
  at?: string;
  /** A line of ours, such as an appointment's time. */
  detail?: string | null;
  /** Someone's own words. */
  quote?: string | null;
}

function Marker({ state }: Pick<Step, 'state'>) {
  const color = {
    done: tones.success.fill,
    now: colors.brand,
    stopped: tones.danger.fill,
    toCome: colors.rule,
  }[state];
  return (
    <Disc size={24} color={color}>
      {state === 'done' || state === 'stopped' ? (
        <Glyph
          icon={state === 'done' ? Check : X}
          color={colors.white}
          size={15}
        />
      ) : (
        <Disc size={state === 'now' ? 8 : 18} color={colors.white} />
      )}
    </Disc>
  );
}

export function Timeline({ steps }: { steps: Step[] }) {
  const { t, format } = useLocale();
  return (
    <Section title={t('timeline.title')}>
      <Card>
        <View role="list">
          {steps.map((step, at) => {
            const last = at === steps.length - 1;
            return (
              <View role="listitem" key={at} style={styles.step}>
                <Column gap="none" align="center">
                  <Marker state={step.state} />
                  {!last && (
                    <View
                      style={[
                        styles.line,
                        step.state === 'done' && styles.lineDone,
                      ]}
                    />
                  )}
                </Column>
                <Column
                  gap="none"
                  grow
                  align="flex-start"
                  style={!last && styles.spaced}
                >
                  <Label variant="label" muted={step.state === 'toCome'}>
                    {step.title}
                  </Label>
                  {!!step.detail && (
                    <Label color={colors.body}>{step.detail}</Label>
                  )}
                  {!!step.quote && (
                    <Label color={colors.body} reads="own">
                      {step.quote}
                    </Label>
                  )}
                  <Label variant="caption" muted>
                    {step.at ? format.dateTime(step.at) : t('timeline.toCome')}
                  </Label>
                </Column>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  spaced: { paddingBottom: space.lg },
  line: {
    flex: 1,
    width: 2,
    marginVertical: space.xs,
    backgroundColor: colors.rule,
  },
  lineDone: { backgroundColor: tones.success.fill },
});
