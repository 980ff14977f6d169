import { withReason } from '@himma/contract';
import type { ComponentProps, ReactNode } from 'react';
import { explain } from '../../api/errors';
import { useLocale } from '../../i18n';
import { Button } from '../Button';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextField } from './TextField';
import { useForm, type FormStatus } from './useForm';

type SubmitProps = { form: FormStatus } & Omit<
  ComponentProps<typeof Button>,
  'onPress'
>;

/** A form's button, under the reason that its last try failed. */
export function Submit({ form, ...button }: SubmitProps) {
  return (
    <>
      {form.failure !== undefined && (
        <Notice tone="danger" text={explain(form.failure)} />
      )}
      <Button size="large" {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}

interface FormSheetProps {
  form: FormStatus;
  title: string;
  /** What submitting will do. */
  hint?: string;
  /** The button's words. */
  action: string;
  tone?: SubmitProps['tone'];
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({
  form,
  title,
  hint,
  action,
  tone,
  onClose,
  children,
}: FormSheetProps) {
  return (
    <Sheet title={title} guarded={form.dirty} onClose={onClose}>
      {!!hint && <Label muted>{hint}</Label>}
      {children}
      <Submit form={form} title={action} tone={tone} />
    </Sheet>
  );
}

/** Asks why, before a rejection, a report or the like. */
export function ReasonSheet({
  onSubmit,
  ...sheet
}: Omit<FormSheetProps, 'form' | 'children'> & {
  onSubmit(reason: string): Promise<unknown>;
}) {
  const { t } = useLocale();
  const form = useForm(withReason, { reason: '' }, ({ reason }) =>
    onSubmit(reason).then(sheet.onClose),
  );
  return (
    <FormSheet tone="danger" {...sheet} form={form}>
      <TextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        multiline
      />
    </FormSheet>
  );
}
