import { baghdadDay, isResting } from '@himma/contract';
import { useMe } from '../../api/account';
import { Notice } from '../../components';
import { Hourglass } from '../../components/icons';
import { useLocale } from '../../i18n';

/** When a resting donor can give again. It shows nothing to anyone else. */
export function RestNotice() {
  const { t } = useLocale();
  const day = useMe().can_give_blood_from;
  return (
    isResting(day, baghdadDay(Date.now())) && (
      <Notice icon={Hourglass} text={t('rest.until', { day: day! })} />
    )
  );
}
