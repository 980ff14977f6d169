import { problem, profile } from '@himma/contract';
import { z } from 'zod';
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

const firstProfile = profile
  .extend({ blood_alerts_enabled: z.boolean() })
  .transform(values => ({
    ...values,
    blood_alerts_enabled: values.blood_alerts_enabled && !!values.blood_type,
  }))
  // Alerts are for patients nearby, so they need a place.
  .refine(values => !values.blood_alerts_enabled || values.governorate_code, {
    path: ['governorate_code'],
    error: problem('required'),
  });

export function ProfileScreen() {
  const { t, language } = useLocale();
  const form = useForm(
    firstProfile,
    {
      name: '',
      blood_type: null,
      governorate_code: null,
      blood_alerts_enabled: false,
    },
    values => changeAccount({ ...values, language }),
  );
  const [type, alerts] = form.watch(['blood_type', 'blood_alerts_enabled']);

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
      {type && (
        <RowGroup>
          <SwitchRow
            icon={BellRing}
            tone="danger"
            title={t('alerts.title')}
            hint={t('alerts.hint')}
            on={alerts}
            onPress={() => form.setValue('blood_alerts_enabled', !alerts)}
          />
        </RowGroup>
      )}
      <GovernorateField
        form={form}
        name="governorate_code"
        label={
          type && alerts
            ? t('fields.governorate')
            : t('common.optional', { label: t('fields.governorate') })
        }
      />
      <Submit form={form} title={t('profile.save')} size="entry" />
      <Button title={t('account.signOut')} variant="plain" onPress={signOut} />
    </EntryFrame>
  );
}
