import { CASH_WINDOWS, cashDetails, formatPhone } from '@himma/contract';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMe } from '../../api/account';
import { give } from '../../api/donations';
import {
  ChipsField,
  FormScreen,
  GovernorateField,
  Notice,
  PhoneField,
  TextField,
  useForm,
} from '../../components';
import { HandCoins } from '../../components/icons';
import { useLocale } from '../../i18n';

export function CashRequestScreen({
  route,
}: StaticScreenProps<{ caseId: string; title: string; amount: number }>) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const me = useMe();
  const { caseId, title, amount } = route.params;

  const form = useForm(
    cashDetails,
    {
      cash_address: '',
      cash_governorate_code: me.governorate_code ?? '',
      cash_window: 'afternoon',
      donor_phone: formatPhone(me.phone),
    },
    async details => {
      const gift = await give({
        case_id: caseId,
        method: 'cash',
        amount_iqd: amount,
        ...details,
      });
      navigation.dispatch(StackActions.replace('Gift', { id: gift.id }));
    },
  );

  return (
    <FormScreen form={form} title={t('cash.title')} action={t('cash.request')}>
      <Notice icon={HandCoins} text={format.money(amount)} quote={title} />
      <GovernorateField form={form} name="cash_governorate_code" />
      <TextField
        form={form}
        name="cash_address"
        label={t('fields.address')}
        hint={t('cash.addressHint')}
        autoComplete="street-address"
        multiline
      />
      <PhoneField
        form={form}
        name="donor_phone"
        label={t('fields.phoneToCall')}
      />
      <ChipsField
        form={form}
        name="cash_window"
        label={t('cash.window')}
        options={CASH_WINDOWS.map(value => ({
          value,
          label: t(`cash.${value}`),
        }))}
      />
    </FormScreen>
  );
}
