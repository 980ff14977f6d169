import {
  CODE_LENGTH,
  CODE_RESEND_SECONDS,
  codeAnswer,
  formatPhone,
} from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { requestCode, signIn } from '../../api/account';
import { hasCode } from '../../api/errors';
import {
  Button,
  ButtonRow,
  EntryFrame,
  Field,
  Label,
  Row,
  Submit,
  toastSuccess,
  useForm,
} from '../../components';
import { useLocale } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { CodeInput } from './CodeInput';

type SentCode = { phone: string; resendAt: number };

function Resend({ phone, resendAt }: SentCode) {
  const { t, language } = useLocale();
  const [allowedAt, setAllowedAt] = useState(resendAt);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resend() {
    await requestCode(phone, language);
    setAllowedAt(Date.now() + CODE_RESEND_SECONDS * 1000);
    toastSuccess(t('code.resent'));
  }

  const seconds = Math.ceil((allowedAt - now) / 1000);
  return seconds > 0 ? (
    <Label muted center>
      {t('code.resendIn', { wait: t('units.seconds', { count: seconds }) })}
    </Label>
  ) : (
    <Button title={t('code.resend')} variant="plain" onPress={resend} />
  );
}

export function CodeScreen({ route: { params } }: StaticScreenProps<SentCode>) {
  const { t } = useLocale();
  const navigation = useNavigation();

  const form = useForm(
    codeAnswer,
    { phone: params.phone, code: '' },
    async ({ phone, code }): Promise<void> => {
      try {
        await signIn(phone, code);
      } catch (error) {
        if (hasCode(error, 'code_ended')) {
          form.setValue('code', '');
        }
        throw error;
      }
    },
  );
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });

  function type(code: string) {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      form.submit();
    }
  }

  return (
    <EntryFrame title={t('code.title')} subtitle={t('code.subtitle')}>
      <Row spread style={styles.strip}>
        <Label variant="lead" reads="ltr">
          {formatPhone(params.phone)}
        </Label>
        <ButtonRow>
          <Button
            title={t('code.change')}
            variant="plain"
            onPress={navigation.goBack}
          />
        </ButtonRow>
      </Row>
      <Field label={t('code.label')} problem={fieldState.error?.message}>
        <CodeInput label={t('code.label')} code={field.value} onChange={type} />
      </Field>
      <Submit form={form} title={t('code.verify')} size="entry" />
      <Resend {...params} />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingStart: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.hairline,
  },
});
