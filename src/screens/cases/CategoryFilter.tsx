import { useState } from 'react';
import { useReference } from '../../api/reference';
import {
  Button,
  ButtonRow,
  Chip,
  ChipGroup,
  Sheet,
  toggled,
} from '../../components';
import { useLocale } from '../../i18n';

/** A chip for the chosen categories, which opens all of them. */
export function CategoryFilter({
  chosen,
  onChange,
}: {
  chosen: string[];
  onChange(chosen: string[]): void;
}) {
  const { t } = useLocale();
  const { categories, categoryName } = useReference();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const label =
    [t('cases.allCategories'), categoryName(chosen[0])][chosen.length] ??
    t('cases.someCategories', { number: chosen.length });

  return (
    <>
      <Chip
        role="button"
        label={label}
        selected={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('cases.categories')} onClose={close}>
          <ChipGroup
            label={t('cases.categories')}
            options={categories}
            chosen={chosen}
            onChoose={id => onChange(toggled(chosen, id).sort())}
          />
          <ButtonRow>
            <Button
              title={t('common.clear')}
              variant="soft"
              disabled={!chosen.length}
              onPress={() => onChange([])}
            />
            <Button title={t('cases.show')} onPress={close} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
