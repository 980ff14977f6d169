import { noticeText, type Notification } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import {
  markRead,
  markReadUntil,
  useInbox,
  useUnreadCount,
} from '../../api/inbox';
import {
  Badge,
  Card,
  Column,
  IconButton,
  IconDisc,
  InnerFrame,
  Label,
  PagedList,
  Row,
} from '../../components';
import { Bell, CheckCheck, Droplet, HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';

function NoticeCard({ notice }: { notice: Notification }) {
  const { t, format, language } = useLocale();
  const { navigate } = useNavigation();
  const { kind, donation_id, volunteer_id, case_id, request_id } = notice;
  // Worded here rather than taken from the reply, so that it follows the language offline too.
  const { title, body } = noticeText(notice, language);

  function open() {
    if (!notice.read) {
      // Offline it simply stays unread.
      markRead(notice.id).catch(() => {});
    }
    const forTeam = kind.startsWith('team_');
    if (donation_id) {
      navigate(forTeam ? 'TeamDonation' : 'Donation', { id: donation_id });
    } else if (volunteer_id) {
      navigate(forTeam ? 'TeamVolunteer' : 'Volunteering', {
        id: volunteer_id,
      });
    } else if (request_id) {
      navigate('Request', { id: request_id });
    } else if (case_id) {
      navigate(kind.includes('deliver') ? 'Deliveries' : 'Case', {
        id: case_id,
      });
    } else if (forTeam) {
      navigate('Custody');
    } else {
      navigate('PosterForm', {});
    }
  }

  const icon = donation_id || case_id ? HandHeart : Bell;
  return (
    <Card onPress={open}>
      <Row gap="md">
        <IconDisc
          icon={request_id ? Droplet : icon}
          tone={request_id ? 'danger' : 'brand'}
          size={40}
        />
        <Column gap="xs" grow>
          <Label variant="label">{title}</Label>
          <Label color={colors.body}>{body}</Label>
          <Row spread>
            <Label variant="caption" muted>
              {format.dateTime(notice.created_at)}
            </Label>
            {!notice.read && <Badge title={t('inbox.new')} tone="brand" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function InboxScreen() {
  const { t } = useLocale();
  const inbox = useInbox();
  const newest = useUnreadCount() > 0 && inbox.data?.[0];
  return (
    <InnerFrame
      title={t('inbox.title')}
      action={
        newest && (
          <IconButton
            icon={CheckCheck}
            label={t('inbox.readAll')}
            onPress={() => markReadUntil(newest.created_at)}
          />
        )
      }
    >
      <PagedList
        list={inbox}
        renderRow={notice => <NoticeCard notice={notice} />}
        empty={{
          icon: Bell,
          title: t('inbox.empty'),
          hint: t('inbox.emptyHint'),
        }}
      />
    </InnerFrame>
  );
}
