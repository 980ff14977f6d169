import {
  baghdadDay,
  canGiveTo,
  formatPhone,
  newVolunteer,
  restsTooLong,
} from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../api/account';
import type { KnownRequest } from '../../api/blood';
import { volunteerFor } from '../../api/volunteers';
import {
  Button,
  Card,
  Column,
  Detail,
  Footer,
  FormSheet,
  Label,
  PhoneField,
  TextField,
  useForm,
} from '../../components';
import { Check, Droplet, MessageSquare } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';
import { useSheets } from '../../utils/useSheets';
import { BloodTypeSheet } from './DonorSheets';
import { RestNotice } from './RestNotice';

function VolunteerSheet({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose(): void;
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const form = useForm(
    newVolunteer,
    { phone: formatPhone(useMe().phone), note: '' },
    async values => {
      const { id } = await volunteerFor(requestId, values);
      onClose();
      navigation.navigate('Volunteering', { id });
    },
  );

  return (
    <FormSheet
      form={form}
      title={t('volunteer.sheetTitle')}
      action={t('volunteer.confirm')}
      onClose={onClose}
    >
      <Card tone="brand">
        <Column gap="xs">
          <Label variant="label">{t('volunteer.conditions')}</Label>
          {(['age', 'weight', 'health'] as const).map(condition => (
            <Detail key={condition} icon={Check}>
              {t(`volunteer.${condition}`)}
            </Detail>
          ))}
          <Label variant="caption" color={colors.body}>
            {t('volunteer.bankDecides')}
          </Label>
        </Column>
      </Card>
      <RestNotice />
      <PhoneField form={form} name="phone" label={t('fields.phoneToCall')} />
      <TextField
        form={form}
        name="note"
        icon={MessageSquare}
        label={t('common.optional', { label: t('fields.note') })}
      />
    </FormSheet>
  );
}

/** The button under a blood request, or why this reader cannot use it. */
export function VolunteerAction({
  request,
  offline,
}: {
  request: KnownRequest;
  offline: boolean;
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { blood_type: type, can_give_blood_from: restEnd } = useMe();
  const sheets = useSheets<'type' | 'volunteer'>();
  const mine = request.my_volunteer_id;

  const obstacle =
    (type &&
      !canGiveTo(type, request.blood_type) &&
      t('volunteer.incompatible', { type })) ||
    (restsTooLong(restEnd, baghdadDay(Date.now()), request.needed_by) &&
      t('rest.until', { day: restEnd! })) ||
    (offline && t('offline.needed'));

  return (
    <>
      {!!mine && (
        <Footer>
          <Button
            title={t('volunteer.see')}
            size="large"
            variant="soft"
            onPress={() => navigation.navigate('Volunteering', { id: mine })}
          />
        </Footer>
      )}
      {!mine && request.status === 'open' && (
        <Footer>
          {!!obstacle && (
            <Label variant="caption" muted center maxFontSizeMultiplier={1.5}>
              {obstacle}
            </Label>
          )}
          <Button
            title={t('volunteer.action')}
            icon={Droplet}
            size="large"
            disabled={!!obstacle}
            onPress={sheets.opener(type ? 'volunteer' : 'type')}
          />
        </Footer>
      )}
      {sheets.shown === 'type' && <BloodTypeSheet onClose={sheets.close} />}
      {sheets.shown === 'volunteer' && (
        <VolunteerSheet requestId={request.id} onClose={sheets.close} />
      )}
    </>
  );
}
