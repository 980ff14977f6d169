import type { PosterDetail } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useStanding } from '../../api/account';
import { usePoster, usePosterCases } from '../../api/posters';
import { useReference } from '../../api/reference';
import {
  Avatar,
  Card,
  Column,
  Figure,
  Figures,
  Heading,
  InnerFrame,
  Label,
  PagedList,
  StatusBadge,
  useShown,
} from '../../components';
import { HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { PosterReview, PosterTools } from '../manage/posters/PosterTools';
import { renderCase } from './CaseCard';

function Profile({ poster }: { poster: PosterDetail }) {
  const { t, format } = useLocale();
  const { governorateName } = useReference();
  return (
    <>
      <Column gap="xs" align="center">
        <Avatar name={poster.name ?? ''} size={80} />
        <Heading center reads="own">
          {poster.name ?? t('common.deletedAccount')}
        </Heading>
        <Label muted center>
          {t('common.pair', {
            first: t(`posterKind.${poster.kind}`),
            second: governorateName(poster.governorate_code),
          })}
        </Label>
        <StatusBadge status={poster.review} />
      </Column>
      <Card>
        <Figures>
          <Figure
            name={t('poster.posted')}
            value={format.number(poster.cases_posted)}
          />
          <Figure
            name={t('poster.completed')}
            value={format.number(poster.cases_completed)}
          />
          <Figure
            name={t('poster.delivered')}
            value={format.money(poster.delivered_iqd)}
            tone="success"
          />
        </Figures>
      </Card>
    </>
  );
}

export function PosterScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const { id } = route.params;
  const { data: poster } = useShown(usePoster(id));
  const overseen = useStanding(id) === 'staff' && poster;

  return (
    <InnerFrame title={t('poster.one')}>
      <PagedList
        list={usePosterCases(id)}
        renderRow={renderCase}
        empty={{ icon: HandHeart, title: t('poster.noCases') }}
      >
        {poster && <Profile poster={poster} />}
        {overseen && <PosterTools poster={overseen} />}
      </PagedList>
      {overseen && overseen.review === 'pending_review' && (
        <PosterReview poster={overseen} />
      )}
    </InnerFrame>
  );
}
