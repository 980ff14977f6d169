import { useReference } from '../../api/reference';
import { CallRow } from '../../components';
import { useLocale } from '../../i18n';

export function CallTeamRow() {
  const { t } = useLocale();
  const { teamPhone } = useReference();
  return (
    !!teamPhone && <CallRow title={t('account.callTeam')} phone={teamPhone} />
  );
}
