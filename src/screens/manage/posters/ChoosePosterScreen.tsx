import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '../../../api/account';
import { usePosterQueue } from '../../../api/posters';
import { InnerFrame, PagedList, SearchBox } from '../../../components';
import { Search } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { PosterRow } from '../../cases/PosterRow';

/** Picks the poster that staff enter a blood request for. It is never their own. */
export function ChoosePosterScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const ownId = useMe().poster?.id;
  const [q, setSearch] = useState('');
  const posters = usePosterQueue({ status: 'verified', q });

  return (
    <InnerFrame title={t('manage.choosePoster')}>
      <PagedList
        list={{
          ...posters,
          data: posters.data?.filter(poster => poster.id !== ownId),
        }}
        renderRow={poster => (
          <PosterRow
            poster={poster}
            onPress={() =>
              navigation.navigate('RequestForm', { onBehalfOf: poster })
            }
          />
        )}
        empty={{ icon: Search, title: t('manage.noMatch') }}
      >
        <SearchBox label={t('common.search')} onSearch={setSearch} />
      </PagedList>
    </InnerFrame>
  );
}
