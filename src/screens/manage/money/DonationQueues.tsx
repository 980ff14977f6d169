import {
  OPEN_PICK_UP,
  baghdadDay,
  daysAfter,
  statuses,
  type Donation,
  type Status,
} from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useDonationQueue } from '../../../api/donations';
import { useReference } from '../../../api/reference';
import {
  Chip,
  Column,
  DateDialog,
  Detail,
  FilterChip,
  GovernorateFilter,
  InnerFrame,
  PagedList,
  Row,
} from '../../../components';
import { MapPin, Search, User, UserCheck } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { GiftCard } from '../../donations/GiftCard';
import { useFollowUpLine } from '../follow-up/FollowUp';
import { useAllClear } from '../QueueFrame';

type GiftStatus = Status<'donation'>;

function TeamGiftCard({ gift }: { gift: Donation }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { governorateName } = useReference();
  const followUp = useFollowUpLine(gift);
  const open = OPEN_PICK_UP.includes(gift.status);
  return (
    <GiftCard
      gift={gift}
      onPress={() => navigation.navigate('TeamDonation', { id: gift.id })}
    >
      <Column gap="xs">
        <Detail icon={User} reads="own">
          {gift.donor_name ?? t('common.deletedAccount')}
        </Detail>
        {open && (
          <Detail icon={MapPin}>
            {t('common.pair', {
              first: governorateName(gift.cash_governorate_code),
              second: gift.cash_address ?? '',
            })}
          </Detail>
        )}
        {open && <Detail icon={UserCheck}>{followUp}</Detail>}
      </Column>
    </GiftCard>
  );
}

const renderGift = (gift: Donation) => <TeamGiftCard gift={gift} />;

function StatusFilter({
  choices,
  ...filter
}: {
  choices: readonly GiftStatus[];
  all: string;
  value?: GiftStatus;
  onChange(status?: GiftStatus): void;
}) {
  const { t } = useLocale();
  return (
    <FilterChip
      value={undefined}
      {...filter}
      title={t('common.status')}
      options={choices.map(value => ({ value, label: t(`status.${value}`) }))}
    />
  );
}

const OTHER_DAY = 'other';

function DayFilter({
  value,
  onChange,
}: {
  value?: string;
  onChange(day?: string): void;
}) {
  const { t, format } = useLocale();
  const [picking, setPicking] = useState(false);
  const today = baghdadDay(Date.now());
  const days = {
    ...(value && { [value]: format.day(value) }),
    [today]: t('manage.today'),
    [daysAfter(today, 1)]: t('manage.tomorrow'),
    [OTHER_DAY]: t('manage.otherDay'),
  };
  return (
    <>
      <FilterChip
        title={t('manage.day')}
        all={t('manage.anyDay')}
        options={Object.entries(days).map(([day, label]) => ({
          value: day,
          label,
        }))}
        value={value}
        onChange={day => (day === OTHER_DAY ? setPicking(true) : onChange(day))}
      />
      {picking && (
        <DateDialog
          mode="date"
          title={t('manage.day')}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function PickUpsScreen() {
  const { t } = useLocale();
  const [filters, setFilters] = useState<{
    status?: GiftStatus;
    day?: string;
    governorate?: string;
    mine?: boolean;
  }>({});
  const change = (part: typeof filters) => setFilters({ ...filters, ...part });
  const allClear = useAllClear();
  const noMatch = {
    icon: Search,
    title: t('manage.noMatch'),
    action: { title: t('common.resetFilters'), onPress: () => setFilters({}) },
  };

  return (
    <InnerFrame title={t('manage.pickUps')}>
      <PagedList
        list={useDonationQueue(filters)}
        renderRow={renderGift}
        empty={Object.values(filters).some(Boolean) ? noMatch : allClear}
      >
        <Row wrap>
          <Chip
            role="checkbox"
            label={t('manage.onlyMine')}
            selected={!!filters.mine}
            onPress={() => change({ mine: !filters.mine })}
          />
          <StatusFilter
            all={t('manage.underWay')}
            choices={[...OPEN_PICK_UP, 'received', 'cancelled']}
            value={filters.status}
            onChange={status => change({ status })}
          />
          <DayFilter value={filters.day} onChange={day => change({ day })} />
          <GovernorateFilter
            value={filters.governorate}
            onChange={governorate => change({ governorate })}
          />
        </Row>
      </PagedList>
    </InnerFrame>
  );
}

/** Card and cash together: all of them, one case's, or the flagged ones. */
export function AllDonationsScreen({
  route: { params },
}: StaticScreenProps<{ case_id?: string; flagged?: boolean }>) {
  const { t } = useLocale();
  const [status, setStatus] = useState<GiftStatus>();
  const allClear = useAllClear();
  const gifts = useDonationQueue({
    ...params,
    status: status ?? statuses.donation.join(),
    newest_first: !params.flagged,
  });
  const title = params.case_id ? 'manage.caseDonations' : 'manage.allDonations';

  return (
    <InnerFrame title={t(params.flagged ? 'manage.flagged' : title)}>
      <PagedList
        list={gifts}
        renderRow={renderGift}
        empty={
          params.flagged
            ? allClear
            : { icon: Search, title: t('manage.noMatch') }
        }
      >
        {!params.flagged && (
          <Row>
            <StatusFilter
              all={t('manage.anyStatus')}
              choices={statuses.donation}
              value={status}
              onChange={setStatus}
            />
          </Row>
        )}
      </PagedList>
    </InnerFrame>
  );
}
