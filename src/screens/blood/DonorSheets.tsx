import type { BloodType } from '@himma/contract';
import { useRef, useState } from 'react';
import { changeAccount, useMe } from '../../api/account';
import { useReference } from '../../api/reference';
import { ChoiceSheet, ask } from '../../components';
import { BellRing } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useOwnTypeOptions } from './bloodTypes';

/** Sets the user's governorate. `forAlerts` also turns on the alerts that were waiting for one. */
export function GovernorateSheet({
  forAlerts,
  onClose,
}: {
  forAlerts?: boolean;
  onClose(): void;
}) {
  const { t } = useLocale();
  return (
    <ChoiceSheet<string | null>
      title={t('fields.governorate')}
      hint={forAlerts ? t('alerts.needsGovernorate') : undefined}
      options={useReference().governorates}
      chosen={useMe().governorate_code}
      onChoose={governorate_code =>
        changeAccount({ governorate_code, blood_alerts_enabled: forAlerts })
      }
      onClose={onClose}
    />
  );
}

/** Sets the user's blood type, and then offers alerts. */
export function BloodTypeSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const me = useMe();
  const options = useOwnTypeOptions();
  const needsPlace = useRef(false);
  const [askingPlace, setAskingPlace] = useState(false);

  async function choose(blood_type: BloodType | null) {
    await changeAccount({
      blood_type,
      blood_alerts_enabled: blood_type ? undefined : false,
    });
    const offer = {
      icon: BellRing,
      title: t('alerts.offerTitle'),
      text: t('alerts.offerText'),
      yes: t('alerts.offerYes'),
      no: t('alerts.offerNo'),
    };
    if (blood_type && !me.blood_alerts_enabled && (await ask(offer))) {
      needsPlace.current = !me.governorate_code;
      if (me.governorate_code) {
        await changeAccount({ blood_alerts_enabled: true });
      }
    }
  }

  return askingPlace ? (
    <GovernorateSheet forAlerts onClose={onClose} />
  ) : (
    <ChoiceSheet
      title={t('blood.askType')}
      hint={t('blood.askTypeHint')}
      options={options}
      chosen={me.blood_type}
      onChoose={choose}
      onClose={() => (needsPlace.current ? setAskingPlace(true) : onClose())}
    />
  );
}
