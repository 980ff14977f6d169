import { CODE_RESEND_SECONDS, codeRequest } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { requestCode } from '../../api/account';
import { EntryFrame, PhoneField, Submit, useForm } from '../../components';
import { useLocale } from '../../i18n';
import { LanguageChips } from './LanguageChips';

export function SignInScreen() {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const sent = useRef({ phone: '', resendAt: 0 });

  const form = useForm(codeRequest, { phone: '' }, async ({ phone }) => {
    // Someone who only went back to check their number still has a code on its way.
    if (phone !== sent.current.phone || Date.now() > sent.current.resendAt) {
      await requestCode(phone, language);
      sent.current = {
        phone,
        resendAt: Date.now() + CODE_RESEND_SECONDS * 1000,
      };
    }
    navigation.navigate('Code', sent.current);
  });

  return (
    <EntryFrame title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <LanguageChips />
      <PhoneField
        form={form}
        name="phone"
        label={t('fields.phone')}
        hint={t('signIn.phoneHint')}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} title={t('signIn.send')} size="entry" />
    </EntryFrame>
  );
}
