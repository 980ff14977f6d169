import { ACTIVE_VOLUNTEER, baghdadDay, isResting } from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMe } from '../../../api/account';
import {
  assignVolunteer,
  changeVolunteer,
  logVolunteerCall,
  useVolunteer,
  type KnownVolunteer,
} from '../../../api/volunteers';
import {
  Button,
  ButtonRow,
  Card,
  DangerRow,
  DetailFrame,
  Fact,
  Footer,
  LinkRow,
  Notice,
  RowGroup,
  Section,
  ask,
} from '../../../components';
import {
  CircleX,
  Droplet,
  MessageSquare,
  User,
} from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { VolunteerTimeline } from '../../donations/Timelines';
import { VolunteeringCard } from '../../donations/VolunteeringCard';
import { FollowUp } from '../follow-up/FollowUp';
import { ScheduleButton } from '../follow-up/ScheduleButton';

export function TeamVolunteerScreen({
  route,
}: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const me = useMe();
  const { id } = route.params;
  const canAct = (volunteer: KnownVolunteer) =>
    ACTIVE_VOLUNTEER.includes(volunteer.status) && volunteer.user_id !== me.id;

  const questions = {
    donated: {
      icon: Droplet,
      title: t('followUp.donatedTitle'),
      text: t('followUp.donatedText'),
      yes: t('followUp.markDonated'),
    },
    cancelled: {
      tone: 'danger',
      title: t('volunteer.cancelTitle'),
      text: t('followUp.willBeTold'),
      yes: t('volunteer.cancel'),
    },
  } as const;

  async function end(
    status: keyof typeof questions,
    { version }: KnownVolunteer,
  ) {
    if (await ask(questions[status])) {
      await changeVolunteer(id, { status, version });
    }
  }

  const renderFooter = (volunteer: KnownVolunteer) =>
    canAct(volunteer) && (
      <Footer>
        <ButtonRow>
          <ScheduleButton
            booked={volunteer.appointment_at}
            onSchedule={appointment_at =>
              changeVolunteer(id, {
                status: 'appointment_scheduled',
                appointment_at,
                version: volunteer.version,
              })
            }
          />
          {volunteer.status === 'appointment_scheduled' && (
            <Button
              title={t('followUp.markDonated')}
              onPress={() => end('donated', volunteer)}
            />
          )}
        </ButtonRow>
      </Footer>
    );

  return (
    <DetailFrame
      title={t('volunteer.one')}
      reading={useVolunteer(id)}
      renderFooter={renderFooter}
    >
      {volunteer => (
        <>
          {volunteer.flagged && (
            <Notice tone="warning" text={t('followUp.flaggedVolunteer')} />
          )}
          {canAct(volunteer) &&
            isResting(
              volunteer.can_give_blood_from ?? null,
              baghdadDay(Date.now()),
            ) && (
              <Notice
                tone="warning"
                text={t('errors.resting', {
                  day: volunteer.can_give_blood_from!,
                })}
              />
            )}
          {volunteer.user_id === me.id && (
            <Notice text={t('errors.own_item')} />
          )}
          <VolunteeringCard volunteer={volunteer} />
          <Card>
            <Fact
              icon={User}
              name={t('volunteer.one')}
              value={volunteer.volunteer_name ?? t('common.deletedAccount')}
              reads="own"
            />
            <Fact
              icon={Droplet}
              name={t('fields.bloodType')}
              value={volunteer.blood_type}
              reads="ltr"
            />
            <Fact
              icon={MessageSquare}
              name={t('fields.note')}
              value={volunteer.note}
              reads="own"
            />
          </Card>
          <FollowUp
            subject={volunteer}
            name={volunteer.volunteer_name}
            phone={volunteer.phone}
            open={canAct(volunteer)}
            onAssign={body => assignVolunteer(id, body)}
            onCall={body => logVolunteerCall(id, body)}
          />
          {!!volunteer.other_bookings?.length && (
            <Section title={t('followUp.otherBookings')}>
              {volunteer.other_bookings.map(other => (
                <VolunteeringCard
                  key={other.id}
                  volunteer={other}
                  onPress={() => navigate('TeamVolunteer', { id: other.id })}
                />
              ))}
            </Section>
          )}
          {volunteer.events && (
            <VolunteerTimeline
              events={volunteer.events}
              status={volunteer.status}
            />
          )}
          <RowGroup>
            <LinkRow
              icon={Droplet}
              title={t('blood.see')}
              onPress={() => navigate('Request', { id: volunteer.request_id })}
            />
            {canAct(volunteer) && (
              <DangerRow
                icon={CircleX}
                title={t('volunteer.cancel')}
                onPress={() => end('cancelled', volunteer)}
              />
            )}
          </RowGroup>
        </>
      )}
    </DetailFrame>
  );
}
