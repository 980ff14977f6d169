import { ChipGroup, type Option } from './Chips';
import { Label } from './Label';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<T> {
  title: string;
  /** Why the choice is asked for. */
  hint?: string;
  options: Option<T>[];
  chosen: T;
  onChoose(value: T): unknown;
  onClose(): void;
}

/** One choice among many. It closes once the choice has taken effect. */
export function ChoiceSheet<T>({
  title,
  hint,
  options,
  chosen,
  onChoose,
  onClose,
}: ChoiceSheetProps<T>) {
  async function choose(value: T) {
    await onChoose(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hint !== undefined && <Label muted>{hint}</Label>}
      <ChipGroup
        label={title}
        options={options}
        chosen={chosen}
        onChoose={choose}
      />
    </Sheet>
  );
}
