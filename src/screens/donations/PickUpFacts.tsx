import { formatPhone, type Donation } from '@himma/contract';
import { useReference } from '../../api/reference';
import { Card, Fact } from '../../components';
import { Banknote, Clock, House, MapPin, Phone } from '../../components/icons';
import { useLocale } from '../../i18n';

export function PickUpFacts({
  gift,
  withPhone,
}: {
  gift: Donation;
  withPhone?: boolean;
}) {
  const { t, format } = useLocale();
  const { governorateName } = useReference();
  return (
    gift.cash_window && (
      <Card>
        <Fact
          icon={Banknote}
          name={t('cash.pledged')}
          value={format.money(gift.amount_iqd)}
        />
        <Fact
          icon={MapPin}
          name={t('fields.governorate')}
          value={governorateName(gift.cash_governorate_code)}
        />
        <Fact
          icon={House}
          name={t('fields.address')}
          value={gift.cash_address}
          reads="own"
        />
        <Fact
          icon={Clock}
          name={t('cash.window')}
          value={t(`cash.${gift.cash_window}`)}
        />
        {withPhone && (
          <Fact
            icon={Phone}
            name={t('fields.phoneToCall')}
            value={formatPhone(gift.donor_phone ?? '')}
            reads="ltr"
          />
        )}
      </Card>
    )
  );
}
