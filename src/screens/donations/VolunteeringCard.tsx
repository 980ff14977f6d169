import type { RequestSummary, Volunteer } from '@himma/contract';
import {
  BloodDisc,
  Card,
  Column,
  Detail,
  Label,
  Row,
  StatusBadge,
} from '../../components';
import { CalendarClock } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';

export function PatientLine({ request }: { request: RequestSummary }) {
  const { t } = useLocale();
  return (
    <Row gap="md">
      <BloodDisc type={request.blood_type} />
      <Column gap="none" grow align="flex-start">
        <Label variant="lead" reads="own">
          {request.patient_label || t('blood.aPatient')}
        </Label>
        <Label color={colors.body} reads="own">
          {request.hospital}
        </Label>
      </Column>
    </Row>
  );
}

export function VolunteeringCard({
  volunteer,
  onPress,
}: {
  volunteer: Volunteer;
  onPress?(): void;
}) {
  const { format } = useLocale();
  return (
    <Card onPress={onPress}>
      <PatientLine request={volunteer.request} />
      {volunteer.status === 'appointment_scheduled' && (
        <Detail icon={CalendarClock}>
          {format.dateTime(volunteer.appointment_at!)}
        </Detail>
      )}
      <Row spread>
        <Label variant="caption" muted>
          {format.date(volunteer.created_at)}
        </Label>
        <StatusBadge status={volunteer.status} />
      </Row>
    </Card>
  );
}
