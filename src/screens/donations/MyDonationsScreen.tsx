import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMyDonations } from '../../api/donations';
import { useMyVolunteering } from '../../api/volunteers';
import { Column, HomeFrame, PagedList, Segments } from '../../components';
import { Droplet, HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { ContinuePayment } from './ContinuePayment';
import { GiftCard } from './GiftCard';
import { VolunteeringCard } from './VolunteeringCard';

function MoneyGiven() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <PagedList
      list={useMyDonations()}
      renderRow={gift => (
        <Column gap="sm">
          <GiftCard
            gift={gift}
            onPress={() => navigation.navigate('Donation', { id: gift.id })}
          />
          {gift.payable && <ContinuePayment id={gift.id} />}
        </Column>
      )}
      empty={{
        icon: HandHeart,
        title: t('history.noGifts'),
        hint: t('history.noGiftsHint'),
        action: {
          title: t('history.browseCases'),
          onPress: () => navigation.navigate('cases'),
        },
      }}
    />
  );
}

function BloodOffered() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <PagedList
      list={useMyVolunteering()}
      renderRow={volunteer => (
        <VolunteeringCard
          volunteer={volunteer}
          onPress={() =>
            navigation.navigate('Volunteering', { id: volunteer.id })
          }
        />
      )}
      empty={{
        icon: Droplet,
        tone: 'danger',
        title: t('history.noBlood'),
        hint: t('history.noBloodHint'),
        action: {
          title: t('history.browseBlood'),
          onPress: () => navigation.navigate('blood'),
        },
      }}
    />
  );
}

export function MyDonationsScreen() {
  const { t } = useLocale();
  const [segment, setSegment] = useState<'money' | 'blood'>('money');
  return (
    <HomeFrame title={t('tabs.donations')} subtitle={t('history.subtitle')}>
      <Segments
        options={(['money', 'blood'] as const).map(value => ({
          value,
          label: t(`history.${value}`),
        }))}
        chosen={segment}
        onChoose={setSegment}
      />
      {segment === 'money' ? <MoneyGiven /> : <BloodOffered />}
    </HomeFrame>
  );
}
