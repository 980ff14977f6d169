import { BLOOD_TYPES, type BloodType } from '@himma/contract';
import type { Option } from '../../components';
import { useLocale } from '../../i18n';

export const bloodTypeOptions: Option<BloodType>[] = BLOOD_TYPES.map(value => ({
  value,
  label: value,
  reads: 'ltr',
}));

/** For one's own type, which many people do not know. */
export function useOwnTypeOptions(): Option<BloodType | null>[] {
  const { t } = useLocale();
  return [...bloodTypeOptions, { value: null, label: t('blood.unknownType') }];
}
