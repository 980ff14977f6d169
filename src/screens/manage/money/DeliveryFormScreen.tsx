import { field } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';
import { recordDelivery } from '../../../api/ledger';
import {
  FormScreen,
  MoneyField,
  Notice,
  PhotosField,
  TextField,
  toastSuccess,
  useForm,
  useLeaveSaved,
  usePhotoUploads,
} from '../../../components';
import { useLocale } from '../../../i18n';

export function DeliveryFormScreen({
  route,
}: StaticScreenProps<{ caseId: string; undelivered: number }>) {
  const { t, format } = useLocale();
  const leave = useLeaveSaved();
  const { caseId, undelivered } = route.params;
  const photos = usePhotoUploads(1);

  const delivery = z.object({
    amount_iqd: field.typedWhole({ min: 1, max: undelivered }),
    note: field.reason,
  });
  const form = useForm(
    delivery,
    { amount_iqd: format.digits(undelivered), note: '' },
    async values => {
      await recordDelivery(caseId, {
        ...values,
        photo_id: photos.finishedIds()[0],
      });
      toastSuccess(t('deliveries.recorded'));
      leave();
    },
  );

  return (
    <FormScreen
      form={form}
      changed={photos.changed}
      title={t('deliveries.record')}
      action={t('common.save')}
    >
      <Notice text={t('deliveries.publicNotice')} />
      <MoneyField form={form} name="amount_iqd" label={t('fields.amount')} />
      <TextField
        form={form}
        name="note"
        label={t('fields.note')}
        hint={t('deliveries.noteHint')}
        multiline
      />
      <PhotosField
        photos={photos}
        label={t('common.optional', { label: t('photos.one') })}
      />
    </FormScreen>
  );
}
