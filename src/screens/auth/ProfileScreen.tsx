import { profile } from '@himma/contract';
import { useState } from 'react';
import { changeAccount, signOut } from '../../api/account';
import {
  Button,
  EntryFrame,
  Field,
  GovernorateField,
  RowGroup,
  SelectField,
  Submit,
  SwitchRow,
  TextField,
  useForm,
} from '../../components';
import { BellRing, Droplet, User } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useOwnTypeOptions } from '../blood/bloodTypes';
import { LanguageChips } from './LanguageChips';

export function ProfileScreen() {
  const { t, language } = useLocale();
  const [alerts, setAlerts] = useState(false);
  const form = useForm(
    profile,
    { name: '', blood_type: null, governorate_code: null },
    values =>
      changeAccount({
        ...values,
        language,
        blood_alerts_enabled: alerts && values.blood_type !== null,
      }),
  );
  const canBeAlerted = form
    .watch(['blood_type', 'governorate_code'])
    .every(Boolean);

  return (
    <EntryFrame title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label={t('fields.language')}>
        <LanguageChips />
      </Field>
      <SelectField
        form={form}
        name="blood_type"
        label={t('common.optional', { label: t('fields.bloodType') })}
        icon={Droplet}
        options={useOwnTypeOptions()}
      />
      <GovernorateField
        form={form}
        name="governorate_code"
        label={t('common.optional', { label: t('fields.governorate') })}
      />
      {canBeAlerted && (
        <RowGroup>
          <SwitchRow
            icon={BellRing}
            tone="danger"
            title={t('alerts.title')}
            hint={t('alerts.hint')}
            on={alerts}
            onPress={() => setAlerts(!alerts)}
          />
        </RowGroup>
      )}
      <Submit form={form} title={t('profile.save')} size="entry" />
      <Button title={t('account.signOut')} variant="plain" onPress={signOut} />
    </EntryFrame>
  );
}
