import { baghdadClock, fromBaghdadClock, locales } from '@himma/contract';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { TextInput } from 'react-native';
import { toastSuccess } from '../../../src/components';
import type {
  DatePickerProps,
  Device,
  PaymentViewProps,
} from '../../../src/utils/device';

const frameStyle = { flex: 1, border: 0 };

function PaymentView({ url, title, mayOpen }: PaymentViewProps) {
  useEffect(() => {
    const listen = ({ origin, data }: MessageEvent) =>
      origin === new URL(url).origin && mayOpen(data.navigatesTo);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  });
  return <iframe src={url} title={title} style={frameStyle} />;
}

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

function DatePicker({
  mode,
  value,
  min,
  max,
  language,
  words,
  onPick,
  onCancel,
}: DatePickerProps) {
  const shown = (moment?: Date) =>
    moment && baghdadClock(moment).slice(0, mode === 'date' ? 10 : 16);
  const pick = (form: FormData) =>
    onPick(
      fromBaghdadClock(
        `${form.get('picked')}${mode === 'date' ? 'T12:00' : ''}`,
      ),
    );
  return createPortal(
    <dialog
      ref={showModal}
      dir={locales[language].direction}
      onClose={onCancel}
    >
      <form action={pick}>
        <label>
          {words.title}
          <input
            name="picked"
            required
            type={mode === 'date' ? 'date' : 'datetime-local'}
            defaultValue={shown(value)}
            min={shown(min)}
            max={shown(max)}
          />
        </label>
        <button type="submit">{words.confirm}</button>
        <button type="button" onClick={onCancel}>
          {words.cancel}
        </button>
      </form>
    </dialog>,
    document.body,
  );
}

const pickPhotos: Device['pickPhotos'] = most =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: most > 1,
    });
    input.onchange = () =>
      resolve(
        [...input.files!].map(file => ({
          file,
          uri: URL.createObjectURL(file),
        })),
      );
    input.oncancel = () => resolve([]);
    input.click();
  });

/** The browser's stand-ins for the parts that only a phone has. */
export const browser: Device = {
  locale: navigator.language,
  PaymentView,
  DatePicker,
  SheetInput: TextInput,
  pickPhotos,
  async share(message) {
    await navigator.clipboard.writeText(message);
    toastSuccess(message);
  },
};
