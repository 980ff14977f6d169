import { canMove } from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { changeVolunteer, useVolunteer } from '../../api/volunteers';
import {
  DangerRow,
  DetailFrame,
  LinkRow,
  Notice,
  RowGroup,
  ask,
} from '../../components';
import { CircleX, Droplet, Phone } from '../../components/icons';
import { useLocale } from '../../i18n';
import { CallTeamRow } from '../account/CallTeamRow';
import { VolunteerTimeline } from './Timelines';
import { VolunteeringCard } from './VolunteeringCard';

export function VolunteeringScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id } = route.params;

  async function cancel() {
    if (
      await ask({
        tone: 'danger',
        title: t('volunteer.cancelTitle'),
        text: t('volunteer.cancelText'),
        yes: t('volunteer.cancel'),
      })
    ) {
      await changeVolunteer(id, { status: 'cancelled' });
    }
  }

  return (
    <DetailFrame title={t('volunteer.mine')} reading={useVolunteer(id)}>
      {({
        status,
        flagged,
        events,
        can_give_blood_from: restEnd,
        ...volunteer
      }) => (
        <>
          {status === 'awaiting_call' && (
            <Notice
              tone="success"
              icon={Phone}
              text={t('volunteer.willCall')}
            />
          )}
          <VolunteeringCard volunteer={{ ...volunteer, status, flagged }} />
          {status === 'appointment_scheduled' && (
            <Notice
              tone={flagged ? 'warning' : 'brand'}
              text={t(flagged ? 'volunteer.waitForCall' : 'volunteer.prepare')}
            />
          )}
          {status === 'donated' && !!restEnd && (
            <Notice tone="success" text={t('rest.until', { day: restEnd })} />
          )}
          {events && <VolunteerTimeline events={events} status={status} />}
          <RowGroup>
            <LinkRow
              icon={Droplet}
              title={t('blood.see')}
              onPress={() =>
                navigation.navigate('Request', { id: volunteer.request_id })
              }
            />
            <CallTeamRow />
            {canMove('volunteer', status, 'cancelled', 'owner') && (
              <DangerRow
                icon={CircleX}
                title={t('volunteer.cancel')}
                onPress={cancel}
              />
            )}
          </RowGroup>
        </>
      )}
    </DetailFrame>
  );
}
