import { useNavigation } from '@react-navigation/native';
import { continuePayment } from '../../api/donations';
import { Button } from '../../components';
import { CreditCard } from '../../components/icons';
import { useLocale } from '../../i18n';

export function ContinuePayment({ id }: { id: string }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      title={t('payment.continue')}
      icon={CreditCard}
      onPress={async () =>
        navigation.navigate('Gift', {
          id,
          checkoutUrl: (await continuePayment(id)).checkout_url,
        })
      }
    />
  );
}
