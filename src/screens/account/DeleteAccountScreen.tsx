import { foldSpelling, problem } from '@himma/contract';
import { useState } from 'react';
import { z } from 'zod';
import { deleteAccount, useMe } from '../../api/account';
import {
  Button,
  Card,
  Detail,
  Footer,
  FormSheet,
  InnerFrame,
  Notice,
  Scroller,
  Section,
  TextField,
  toastSuccess,
  useForm,
} from '../../components';
import { Archive, X } from '../../components/icons';
import { translations, useLocale } from '../../i18n';

// Any language's word will do, in any keyboard's spelling: a phone may have only one of them.
const words = Object.values(translations).map(({ deletion }) =>
  foldSpelling(deletion.word),
);
const confirmation = z.object({
  word: z
    .string()
    .refine(
      typed => words.includes(foldSpelling(typed)),
      problem('not_the_word'),
    ),
});

function LastStep({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const form = useForm(confirmation, { word: '' }, () =>
    deleteAccount().then(() => toastSuccess(t('deletion.done'))),
  );
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={t('deletion.lastStep')}
      hint={t('deletion.final')}
      action={t('deletion.confirm')}
      tone="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="word"
        label={t('deletion.type', { word: t('deletion.word') })}
        autoCorrect={false}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}

export function DeleteAccountScreen() {
  const { t } = useLocale();
  const { poster, role } = useMe();
  const [confirming, setConfirming] = useState(false);

  return (
    <InnerFrame title={t('deletion.title')}>
      <Scroller>
        <Notice tone="warning" text={t('deletion.final')} />
        <Section title={t('deletion.goes')}>
          <Card>
            <Detail icon={X}>{t('deletion.goesDetails')}</Detail>
            <Detail icon={X}>{t('deletion.goesOpen')}</Detail>
            {poster && (
              <Detail icon={X}>{t(`deletion.${poster.kind}Goes`)}</Detail>
            )}
          </Card>
        </Section>
        <Section title={t('deletion.stays')}>
          <Card>
            <Detail icon={Archive}>{t('deletion.staysAmounts')}</Detail>
            {poster && (
              <Detail icon={Archive}>
                {t(`deletion.${poster.kind}Stays`)}
              </Detail>
            )}
          </Card>
        </Section>
        {role === 'staff' && <Notice text={t('deletion.staff')} />}
      </Scroller>
      <Footer>
        <Button
          title={t('common.continue')}
          tone="danger"
          size="large"
          onPress={() => setConfirming(true)}
        />
      </Footer>
      {confirming && <LastStep onClose={() => setConfirming(false)} />}
    </InnerFrame>
  );
}
