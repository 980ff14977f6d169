import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../api/account';
import { useQueueCounts } from '../../api/team';
import {
  HomeFrame,
  LinkRow,
  Notice,
  RowGroup,
  Scroller,
  Section,
} from '../../components';
import { Droplet, HandHeart, List, Megaphone } from '../../components/icons';
import { useLocale } from '../../i18n';
import { TeamMenu } from './TeamMenu';

function PosterMenu() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { poster } = useMe();
  return (
    poster && (
      <Section title={t('manage.publishing')}>
        {!poster.verified && (
          <Notice
            tone="warning"
            text={t('errors.poster_not_verified')}
            quote={poster.reject_reason}
          />
        )}
        <RowGroup>
          {poster.verified && (
            <LinkRow
              icon={HandHeart}
              title={t('caseForm.new')}
              hint={t('caseForm.newHint')}
              onPress={() => navigate('CaseForm', {})}
            />
          )}
          {poster.verified && (
            <LinkRow
              icon={Droplet}
              tone="danger"
              title={t('requestForm.new')}
              hint={t('requestForm.newHint')}
              onPress={() => navigate('RequestForm', {})}
            />
          )}
          <LinkRow
            icon={List}
            title={t('manage.mine')}
            hint={t('manage.mineHint')}
            onPress={() => navigate('MyItems', { kind: 'cases' })}
          />
          <LinkRow
            icon={Megaphone}
            title={t('apply.mine')}
            hint={t(`status.${poster.review}`)}
            onPress={() => navigate('PosterForm', {})}
          />
        </RowGroup>
      </Section>
    )
  );
}

function TeamHome() {
  const counts = useQueueCounts();
  return (
    <Scroller refreshes={counts}>
      <TeamMenu reading={counts} />
      <PosterMenu />
    </Scroller>
  );
}

export function ManageScreen() {
  const { t } = useLocale();
  const isStaff = useMe().role === 'staff';
  return (
    <HomeFrame
      title={t('tabs.manage')}
      subtitle={t(isStaff ? 'manage.teamSubtitle' : 'manage.posterSubtitle')}
    >
      {isStaff ? (
        <TeamHome />
      ) : (
        <Scroller>
          <PosterMenu />
        </Scroller>
      )}
    </HomeFrame>
  );
}
