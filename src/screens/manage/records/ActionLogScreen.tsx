import type { LogEntry } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { useActionLog } from '../../../api/team';
import { Badge, Card, Column, Label, Row } from '../../../components';
import { useLocale } from '../../../i18n';
import { QueueFrame } from '../QueueFrame';

const screens = {
  poster: 'Poster',
  case: 'Case',
  request: 'Request',
  donation: 'TeamDonation',
  volunteer: 'TeamVolunteer',
  hand_in: undefined,
  user: undefined,
} as const;

function EntryCard({ entry }: { entry: LogEntry }) {
  const { t, format } = useLocale();
  const { navigate } = useNavigation();
  const screen = screens[entry.subject];
  const who = entry.actor
    ? (entry.actor.name ?? t('common.deletedAccount'))
    : t('log.admin');
  return (
    <Card
      onPress={screen && (() => navigate(screen, { id: entry.subject_id }))}
    >
      <Column gap="xs">
        <Row spread>
          <Label variant="label">{t(`logAction.${entry.action}`)}</Label>
          <Badge title={t(`logSubject.${entry.subject}`)} tone="brand" />
        </Row>
        {entry.amount_iqd !== null && (
          <Label>{format.money(entry.amount_iqd)}</Label>
        )}
        <Label variant="caption" muted>
          {t('common.pair', { first: who, second: format.dateTime(entry.at) })}
        </Label>
      </Column>
    </Card>
  );
}

export function ActionLogScreen() {
  const { t } = useLocale();
  return (
    <QueueFrame
      title={t('log.title')}
      list={useActionLog()}
      renderRow={entry => <EntryCard entry={entry} />}
    />
  );
}
