import {
  URGENCIES,
  field,
  requestContent,
  unitsRange,
  type Poster,
} from '@himma/contract';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMe } from '../../../api/account';
import {
  changeRequest,
  submitRequest,
  type KnownRequest,
} from '../../../api/blood';
import {
  ChipsField,
  DateField,
  FormScreen,
  GovernorateField,
  Notice,
  TextField,
  toastSuccess,
  useForm,
  useLeaveSaved,
} from '../../../components';
import { Droplet, Hospital, User } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { bloodTypeOptions } from '../../blood/bloodTypes';

const typedRequest = requestContent.extend({
  units_needed: field.typedWhole(unitsRange),
});

export function RequestFormScreen({
  route,
}: StaticScreenProps<{ request?: KnownRequest; onBehalfOf?: Poster }>) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const leave = useLeaveSaved();
  const { poster } = useMe();
  const { request, onBehalfOf } = route.params;

  const initial = {
    patient_label: request?.patient_label ?? '',
    blood_type: request?.blood_type,
    units_needed: format.digits(request?.units_needed ?? ''),
    hospital: request?.hospital ?? '',
    governorate_code: (request ?? onBehalfOf ?? poster)?.governorate_code ?? '',
    urgency: request?.urgency ?? 'normal',
    needed_by: request?.needed_by ?? '',
    notes: request?.notes ?? '',
  };

  const form = useForm(typedRequest, initial, async content => {
    if (request) {
      await changeRequest(request.id, { ...content, version: request.version });
      toastSuccess(t('common.saved'));
      leave();
    } else {
      const { id } = await submitRequest({
        ...content,
        poster_id: onBehalfOf?.id,
      });
      toastSuccess(t(onBehalfOf ? 'requestForm.opened' : 'review.sent'));
      navigation.dispatch(StackActions.replace('Request', { id }));
    }
  });
  const newAction = onBehalfOf ? 'requestForm.open' : 'review.send';

  return (
    <FormScreen
      form={form}
      title={t(request ? 'requestForm.edit' : 'requestForm.new')}
      action={t(request ? 'common.save' : newAction)}
    >
      {!request && (
        <Notice
          text={t(onBehalfOf ? 'requestForm.onBehalfNotice' : 'review.notice')}
          quote={onBehalfOf?.name}
        />
      )}
      <TextField
        form={form}
        name="patient_label"
        label={t('requestForm.patient')}
        hint={t('requestForm.patientHint')}
        icon={User}
      />
      {!request?.approved_at && (
        <ChipsField
          form={form}
          name="blood_type"
          label={t('fields.bloodType')}
          options={bloodTypeOptions}
        />
      )}
      <TextField
        form={form}
        name="units_needed"
        label={t('requestForm.units')}
        icon={Droplet}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="hospital"
        label={t('fields.hospital')}
        icon={Hospital}
      />
      <GovernorateField form={form} name="governorate_code" />
      <ChipsField
        form={form}
        name="urgency"
        label={t('requestForm.urgency')}
        hint={t('requestForm.urgencyHint')}
        options={URGENCIES.map(value => ({
          value,
          label: t(`urgency.${value}`),
        }))}
      />
      <DateField
        form={form}
        name="needed_by"
        label={t('fields.neededBy')}
        mode="date"
        only="future"
      />
      <TextField
        form={form}
        name="notes"
        label={t('common.optional', { label: t('fields.notes') })}
        multiline
      />
    </FormScreen>
  );
}
