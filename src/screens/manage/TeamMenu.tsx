import { useNavigation } from '@react-navigation/native';
import type { useQueueCounts } from '../../api/team';
import { LinkRow, OfflineBanner, RowGroup, Section } from '../../components';
import {
  ChartColumn,
  Droplet,
  Flag,
  HandCoins,
  HandHeart,
  Hourglass,
  Megaphone,
  PackageCheck,
  Plus,
  ReceiptText,
  ScrollText,
  Siren,
  TriangleAlert,
  Users,
  Wallet,
} from '../../components/icons';
import { useLocale } from '../../i18n';

/** Every queue of the team's with its count, critical blood first. */
export function TeamMenu({
  reading,
}: {
  reading: ReturnType<typeof useQueueCounts>;
}) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const counts = reading.data;

  return (
    <>
      <OfflineBanner reading={reading} />
      <Section title={t('tabs.blood')}>
        <RowGroup>
          <LinkRow
            icon={Siren}
            tone="danger"
            title={t('manage.critical')}
            count={counts?.critical_blood}
            onPress={() => navigate('RequestQueue', { only: 'critical' })}
          />
          <LinkRow
            icon={Droplet}
            tone="danger"
            title={t('manage.requests')}
            count={counts?.blood}
            onPress={() => navigate('RequestQueue', {})}
          />
          <LinkRow
            icon={Users}
            tone="danger"
            title={t('manage.volunteers')}
            count={counts?.volunteers}
            onPress={() => navigate('Patients')}
          />
          <LinkRow
            icon={Hourglass}
            tone="danger"
            title={t('manage.overdue')}
            count={counts?.overdue}
            onPress={() => navigate('RequestQueue', { only: 'overdue' })}
          />
          <LinkRow
            icon={Plus}
            tone="danger"
            title={t('manage.onBehalf')}
            hint={t('manage.onBehalfHint')}
            onPress={() => navigate('ChoosePoster')}
          />
        </RowGroup>
      </Section>
      <Section title={t('history.money')}>
        <RowGroup>
          <LinkRow
            icon={HandCoins}
            title={t('manage.pickUps')}
            count={counts?.pick_ups}
            onPress={() => navigate('PickUps')}
          />
          <LinkRow
            icon={Wallet}
            title={t('custody.title')}
            hint={t('custody.hint')}
            count={counts?.hand_ins}
            onPress={() => navigate('Custody')}
          />
          <LinkRow
            icon={PackageCheck}
            title={t('manage.undelivered')}
            count={counts?.undelivered}
            onPress={() => navigate('CaseQueue', { undelivered: true })}
          />
          <LinkRow
            icon={TriangleAlert}
            title={t('manage.flagged')}
            count={counts?.flagged}
            onPress={() => navigate('AllDonations', { flagged: true })}
          />
        </RowGroup>
      </Section>
      <Section title={t('manage.reviews')}>
        <RowGroup>
          <LinkRow
            icon={HandHeart}
            title={t('tabs.cases')}
            hint={t('manage.casesHint')}
            count={counts?.cases}
            onPress={() => navigate('CaseQueue', {})}
          />
          <LinkRow
            icon={Megaphone}
            title={t('manage.posters')}
            hint={t('manage.postersHint')}
            count={counts?.posters}
            onPress={() => navigate('PosterQueue')}
          />
          <LinkRow
            icon={Flag}
            title={t('manage.reports')}
            count={counts?.reports}
            onPress={() => navigate('CaseReports')}
          />
        </RowGroup>
      </Section>
      <Section title={t('manage.records')}>
        <RowGroup>
          <LinkRow
            icon={ChartColumn}
            title={t('overview.title')}
            hint={t('overview.hint')}
            onPress={() => navigate('Overview')}
          />
          <LinkRow
            icon={ReceiptText}
            title={t('manage.allDonations')}
            onPress={() => navigate('AllDonations', {})}
          />
          <LinkRow
            icon={ScrollText}
            title={t('log.title')}
            onPress={() => navigate('ActionLog')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
