import type { ManagedRequest, RequestSummary } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { useReference } from '../../api/reference';
import {
  Badge,
  BloodDisc,
  Card,
  Column,
  Detail,
  Label,
  Notice,
  ProgressBar,
  Row,
  StatusBadge,
  UrgencyBadge,
} from '../../components';
import { CalendarDays, Hospital, Users } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';

interface Props {
  request: RequestSummary & Partial<ManagedRequest>;
}

export function RequestBadges({ request }: Props) {
  const { t } = useLocale();
  return (
    <Row wrap gap="xs">
      {request.status !== 'open' && <StatusBadge status={request.status} />}
      <UrgencyBadge urgency={request.urgency} />
      <Badge title={t('blood.priorityOf', { priority: request.priority })} />
      {request.overdue && <Badge title={t('blood.overdue')} tone="warning" />}
    </Row>
  );
}

export function UnitsProgress({ request }: Props) {
  const { t } = useLocale();
  const share = request.units_received / request.units_needed;
  return (
    <Column gap="sm">
      <ProgressBar share={share} tone={share < 1 ? 'danger' : 'success'} />
      <Row spread>
        <Label variant="label">
          {t('blood.unitsNeeded', { count: request.units_needed })}
        </Label>
        <Label muted>
          {t('blood.unitsReceived', { number: request.units_received })}
        </Label>
      </Row>
    </Column>
  );
}

function RequestCard({ request }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { governorateName } = useReference();
  return (
    <Card onPress={() => navigation.navigate('Request', { id: request.id })}>
      <Row gap="md">
        <BloodDisc type={request.blood_type} />
        <Column gap="xs" grow align="flex-start">
          <Label variant="lead" color={colors.title} reads="own">
            {request.patient_label || t('blood.aPatient')}
          </Label>
          <RequestBadges request={request} />
        </Column>
      </Row>
      <Column gap="xs">
        <Detail icon={Hospital}>
          {t('common.pair', {
            first: request.hospital,
            second: governorateName(request.governorate_code),
          })}
        </Detail>
        <Detail icon={CalendarDays}>
          {t('blood.neededByDay', { day: request.needed_by })}
        </Detail>
        {!!request.active_volunteers && (
          <Detail icon={Users}>
            {t('blood.activeVolunteers', { number: request.active_volunteers })}
          </Detail>
        )}
      </Column>
      <UnitsProgress request={request} />
      {!!request.reject_reason && (
        <Notice
          tone="warning"
          text={t('review.teamSaid')}
          quote={request.reject_reason}
        />
      )}
    </Card>
  );
}

export const renderRequest = (request: Props['request']) => (
  <RequestCard request={request} />
);
