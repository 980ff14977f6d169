import { useState } from 'react';
import { useMe } from '../../api/account';
import { useRequests } from '../../api/blood';
import {
  Chip,
  GovernorateFilter,
  HomeFrame,
  PagedList,
  Row,
} from '../../components';
import { Droplet } from '../../components/icons';
import { useLocale } from '../../i18n';
import { BloodTypeSheet } from './DonorSheets';
import { renderRequest } from './RequestCard';
import { RestNotice } from './RestNotice';

export function BloodScreen() {
  const { t } = useLocale();
  const type = useMe().blood_type;
  const [wantsMine, setWantsMine] = useState(false);
  const [askingType, setAskingType] = useState(false);
  const [governorate, setGovernorate] = useState<string>();
  const compatibleWith = (wantsMine && type) || undefined;

  function toggleMine() {
    setWantsMine(!compatibleWith);
    setAskingType(!type);
  }

  function reset() {
    setWantsMine(false);
    setGovernorate(undefined);
  }

  const empty =
    compatibleWith || governorate
      ? {
          title: t('blood.noMatch'),
          action: { title: t('common.resetFilters'), onPress: reset },
        }
      : { title: t('blood.empty') };

  return (
    <HomeFrame title={t('blood.title')} subtitle={t('blood.subtitle')}>
      <PagedList
        list={useRequests({ compatibleWith, governorate })}
        renderRow={renderRequest}
        empty={{
          icon: Droplet,
          tone: 'danger',
          hint: t('blood.emptyHint'),
          ...empty,
        }}
      >
        <Row wrap>
          <Chip
            role="checkbox"
            icon={Droplet}
            label={type ? t('blood.myTypeIs', { type }) : t('blood.myType')}
            selected={!!compatibleWith}
            onPress={toggleMine}
          />
          <GovernorateFilter value={governorate} onChange={setGovernorate} />
        </Row>
        <RestNotice />
      </PagedList>
      {askingType && <BloodTypeSheet onClose={() => setAskingType(false)} />}
    </HomeFrame>
  );
}
