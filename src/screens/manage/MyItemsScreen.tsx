import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMyRequests } from '../../api/blood';
import { useMyCases } from '../../api/cases';
import { InnerFrame, PagedList, Segments } from '../../components';
import { Droplet, HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { renderRequest } from '../blood/RequestCard';
import { renderCase } from '../cases/CaseCard';

function MyCases() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <PagedList
      list={useMyCases()}
      renderRow={renderCase}
      empty={{
        icon: HandHeart,
        title: t('poster.noCases'),
        action: {
          title: t('caseForm.new'),
          onPress: () => navigate('CaseForm', {}),
        },
      }}
    />
  );
}

function MyRequests() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <PagedList
      list={useMyRequests()}
      renderRow={renderRequest}
      empty={{
        icon: Droplet,
        tone: 'danger',
        title: t('poster.noRequests'),
        action: {
          title: t('requestForm.new'),
          onPress: () => navigate('RequestForm', {}),
        },
      }}
    />
  );
}

export function MyItemsScreen({
  route,
}: StaticScreenProps<{ kind: 'cases' | 'blood' }>) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  return (
    <InnerFrame title={t('manage.mine')}>
      <Segments
        options={[
          { value: 'cases', label: t('manage.myCases') },
          { value: 'blood', label: t('manage.requests') },
        ]}
        chosen={route.params.kind}
        onChoose={kind => navigate('MyItems', { kind })}
      />
      {route.params.kind === 'cases' ? <MyCases /> : <MyRequests />}
    </InnerFrame>
  );
}
