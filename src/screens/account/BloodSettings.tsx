import { field, leftToRight } from '@himma/contract';
import { z } from 'zod';
import { changeAccount, useMe } from '../../api/account';
import {
  Button,
  DateField,
  FormSheet,
  LinkRow,
  RowGroup,
  Section,
  SwitchRow,
  useForm,
} from '../../components';
import { BellRing, CalendarDays, Droplet } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useSheets } from '../../utils/useSheets';
import { BloodTypeSheet, GovernorateSheet } from '../blood/DonorSheets';
import { RestNotice } from '../blood/RestNotice';

const lastDonation = z.object({ last_blood_donation_on: field.day });

function LastDonationSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const known = useMe().last_blood_donation_on;
  const form = useForm(
    lastDonation,
    { last_blood_donation_on: known ?? '' },
    values => changeAccount(values).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('rest.lastDonation')}
      hint={t('rest.reportHint')}
      action={t('common.save')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="last_blood_donation_on"
        label={t('receipt.date')}
        mode="date"
        only="past"
      />
      {!!known && (
        <Button
          title={t('rest.forget')}
          variant="plain"
          onPress={() =>
            changeAccount({ last_blood_donation_on: null }).then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}

export function BloodSettings() {
  const { t, format } = useLocale();
  const me = useMe();
  const sheets = useSheets<'type' | 'place' | 'last'>();

  function toggleAlerts() {
    if (me.blood_alerts_enabled || (me.blood_type && me.governorate_code)) {
      return changeAccount({ blood_alerts_enabled: !me.blood_alerts_enabled });
    }
    sheets.opener(me.blood_type ? 'place' : 'type')();
  }

  return (
    <Section title={t('account.givingBlood')}>
      <RestNotice />
      <RowGroup>
        <LinkRow
          icon={Droplet}
          tone="danger"
          title={t('fields.bloodType')}
          hint={me.blood_type ? leftToRight(me.blood_type) : t('common.notSet')}
          onPress={sheets.opener('type')}
        />
        <SwitchRow
          icon={BellRing}
          tone="danger"
          title={t('alerts.title')}
          hint={t('alerts.hint')}
          on={me.blood_alerts_enabled}
          onPress={toggleAlerts}
        />
        <LinkRow
          icon={CalendarDays}
          tone="danger"
          title={t('rest.lastDonation')}
          hint={
            me.last_blood_donation_on
              ? format.day(me.last_blood_donation_on)
              : t('common.notSet')
          }
          onPress={sheets.opener('last')}
        />
      </RowGroup>
      {sheets.shown === 'type' && <BloodTypeSheet onClose={sheets.close} />}
      {sheets.shown === 'place' && (
        <GovernorateSheet forAlerts onClose={sheets.close} />
      )}
      {sheets.shown === 'last' && <LastDonationSheet onClose={sheets.close} />}
    </Section>
  );
}
