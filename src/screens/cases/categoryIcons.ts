import type { Icon } from '../../components';
import {
  Baby,
  GraduationCap,
  HandHeart,
  House,
  Siren,
  Stethoscope,
  Tent,
  Wheat,
} from '../../components/icons';

const icons: Partial<Record<string, Icon>> = {
  medical: Stethoscope,
  orphans: Baby,
  food: Wheat,
  housing: House,
  education: GraduationCap,
  displaced: Tent,
  emergency: Siren,
};

/** Operators may add categories, which get the general icon. */
export const categoryIcon = (id: string) => icons[id] ?? HandHeart;
