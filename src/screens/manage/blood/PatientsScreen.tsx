import {
  ACTIVE_VOLUNTEER,
  type Patient,
  type VolunteerRow,
} from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePatients, useVolunteersOf } from '../../../api/volunteers';
import { LinkRow, RowGroup, Tappable } from '../../../components';
import {
  CalendarClock,
  Phone,
  TriangleAlert,
  Users,
} from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { space } from '../../../theme';
import { RequestBadges, UnitsProgress } from '../../blood/RequestCard';
import { PatientLine } from '../../donations/VolunteeringCard';
import { useFollowUpLine } from '../follow-up/FollowUp';
import { QueueFrame } from '../QueueFrame';

function VolunteerLink({ volunteer }: { volunteer: VolunteerRow }) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const booked = volunteer.status === 'appointment_scheduled';
  const state = booked
    ? format.dateTime(volunteer.appointment_at!)
    : t(`status.${volunteer.status}`);
  const followUp = useFollowUpLine(volunteer);
  const icon = booked ? CalendarClock : Phone;
  return (
    <LinkRow
      icon={volunteer.flagged ? TriangleAlert : icon}
      tone={
        volunteer.flagged || volunteer.status === 'awaiting_call'
          ? 'warning'
          : 'brand'
      }
      title={volunteer.volunteer_name ?? t('common.deletedAccount')}
      reads="own"
      hint={[
        volunteer.flagged && t('followUp.needsCall'),
        state,
        ACTIVE_VOLUNTEER.includes(volunteer.status) && followUp,
      ]
        .filter(Boolean)
        .join('\n')}
      onPress={() => navigation.navigate('TeamVolunteer', { id: volunteer.id })}
    />
  );
}

function PatientCard({ patient }: { patient: Patient }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { id, volunteers, active_volunteers: active } = patient;
  return (
    <RowGroup>
      <Tappable
        onPress={() => navigate('Request', { id })}
        style={styles.patient}
      >
        <PatientLine request={patient} />
        <RequestBadges request={patient} />
        <UnitsProgress request={patient} />
      </Tappable>
      {volunteers.map(volunteer => (
        <VolunteerLink key={volunteer.id} volunteer={volunteer} />
      ))}
      {active > volunteers.length && (
        <LinkRow
          icon={Users}
          title={t('manage.allVolunteers')}
          count={active}
          onPress={() => navigate('RequestVolunteers', { id })}
        />
      )}
    </RowGroup>
  );
}

/** Active volunteers, grouped by patient. */
export function PatientsScreen() {
  const { t } = useLocale();
  return (
    <QueueFrame
      title={t('manage.volunteers')}
      list={usePatients()}
      renderRow={patient => <PatientCard patient={patient} />}
    />
  );
}

/** Everyone who volunteered for one patient. */
export function RequestVolunteersScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  return (
    <QueueFrame
      title={t('manage.allVolunteers')}
      list={useVolunteersOf(route.params.id)}
      renderRow={volunteer => (
        <RowGroup>
          <VolunteerLink volunteer={volunteer} />
        </RowGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  patient: { padding: space.lg, gap: space.md },
});
