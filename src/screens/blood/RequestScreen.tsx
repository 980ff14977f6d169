import type { StaticScreenProps } from '@react-navigation/native';
import { useStanding } from '../../api/account';
import { useRequest, type KnownRequest } from '../../api/blood';
import { useReference } from '../../api/reference';
import {
  BloodDisc,
  Card,
  Column,
  DetailFrame,
  Fact,
  Heading,
  Notice,
  useShown,
} from '../../components';
import {
  CalendarDays,
  Hospital,
  MapPin,
  MessageSquare,
} from '../../components/icons';
import { useLocale } from '../../i18n';
import { PosterRow } from '../cases/PosterRow';
import { ShareButton } from '../cases/ShareButton';
import { RequestReview, RequestTools } from '../manage/blood/RequestTools';
import { RequestBadges, UnitsProgress } from './RequestCard';
import { VolunteerAction } from './VolunteerAction';

export function RequestScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t, format } = useLocale();
  const { governorateName } = useReference();
  const reading = useRequest(route.params.id);
  const { cutOff } = useShown(reading);
  const standing = useStanding(reading.data?.poster_id);

  function renderFooter(request: KnownRequest) {
    if (standing === 'staff' && request.status === 'pending_review') {
      return request.poster && <RequestReview request={request} />;
    }
    return (
      standing !== 'owner' && (
        <VolunteerAction request={request} offline={cutOff} />
      )
    );
  }

  const renderShare = ({
    id,
    status,
    blood_type,
    governorate_code,
  }: KnownRequest) =>
    status === 'open' && (
      <ShareButton
        text={t('blood.shareText', {
          type: blood_type,
          place: governorateName(governorate_code),
        })}
        path={`/share/blood/${id}`}
      />
    );

  return (
    <DetailFrame
      title={t('blood.one')}
      reading={reading}
      renderAction={renderShare}
      renderFooter={renderFooter}
    >
      {request => (
        <>
          {standing === 'owner' && request.status === 'pending_review' && (
            <Notice text={t('review.waiting')} />
          )}
          {!!request.reject_reason && (
            <Notice
              tone="warning"
              text={t('review.teamSaid')}
              quote={request.reject_reason}
            />
          )}
          <Column gap="sm" align="center">
            <BloodDisc type={request.blood_type} size={80} />
            <Heading center reads="own">
              {request.patient_label || t('blood.aPatient')}
            </Heading>
            <RequestBadges request={request} />
          </Column>
          <Card>
            <UnitsProgress request={request} />
            <Fact
              icon={Hospital}
              name={t('fields.hospital')}
              value={request.hospital}
              reads="own"
            />
            <Fact
              icon={MapPin}
              name={t('fields.governorate')}
              value={governorateName(request.governorate_code)}
            />
            <Fact
              icon={CalendarDays}
              name={t('fields.neededBy')}
              value={format.day(request.needed_by)}
            />
            <Fact
              icon={MessageSquare}
              name={t('fields.notes')}
              value={request.notes}
              reads="own"
            />
          </Card>
          {request.poster && <PosterRow poster={request.poster} />}
          {standing && request.poster && (
            <RequestTools request={request} standing={standing} />
          )}
        </>
      )}
    </DetailFrame>
  );
}
