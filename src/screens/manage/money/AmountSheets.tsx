import {
  correctedRange,
  field,
  receivedRange,
  type Donation,
} from '@himma/contract';
import { z } from 'zod';
import { changeDonation, correctGift } from '../../../api/donations';
import {
  FormSheet,
  MoneyField,
  TextField,
  ask,
  useForm,
} from '../../../components';
import { useLocale } from '../../../i18n';

interface Props {
  gift: Donation;
  onClose(): void;
}

const receiving = z.object({
  received_iqd: field.typedWhole(receivedRange),
  reason: field.optionalNote,
});
const correcting = z.object({
  received_iqd: field.typedWhole(correctedRange),
  reason: field.reason,
});

export function ReceiveSheet({ gift, onClose }: Props) {
  const { t, format } = useLocale();
  const form = useForm(
    receiving,
    { received_iqd: format.digits(gift.amount_iqd), reason: '' },
    async values => {
      const amounts = {
        pledged: gift.amount_iqd,
        received: values.received_iqd,
      };
      if (
        amounts.received === amounts.pledged ||
        (await ask({
          tone: 'warning',
          title: t('receive.differsTitle'),
          text: t('receive.differsText', amounts),
          yes: t('receive.differsYes'),
        }))
      ) {
        await changeDonation(gift.id, { status: 'received', ...values });
        onClose();
      }
    },
  );
  return (
    <FormSheet
      form={form}
      title={t('receive.action')}
      hint={t('receive.hint')}
      action={t('receive.confirm')}
      onClose={onClose}
    >
      <MoneyField form={form} name="received_iqd" label={t('receive.amount')} />
      {gift.status === 'cancelled' && (
        <TextField
          form={form}
          name="reason"
          label={t('fields.reason')}
          hint={t('receive.afterCancelHint')}
          multiline
        />
      )}
    </FormSheet>
  );
}

export function CorrectionSheet({ gift, onClose }: Props) {
  const { t } = useLocale();
  const form = useForm(correcting, { received_iqd: '', reason: '' }, values =>
    correctGift(gift.id, { ...values, version: gift.version }).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('correction.action')}
      hint={t('correction.hint', { amount: gift.received_iqd ?? 0 })}
      action={t('correction.confirm')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="received_iqd"
        label={t('correction.amount')}
      />
      <TextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        multiline
      />
    </FormSheet>
  );
}
