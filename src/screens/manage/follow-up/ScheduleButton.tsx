import { field } from '@himma/contract';
import { useState } from 'react';
import { z } from 'zod';
import { Button, DateField, FormSheet, useForm } from '../../../components';
import { useLocale } from '../../../i18n';

const visit = z.object({ at: field.moment });

interface Props {
  /** The time that stands, if any. */
  booked: string | null;
  onSchedule(at: string): Promise<unknown>;
}

function ScheduleSheet({
  booked,
  onSchedule,
  title,
  onClose,
}: Props & { title: string; onClose(): void }) {
  const { t } = useLocale();
  const form = useForm(visit, { at: booked ?? '' }, ({ at }) =>
    onSchedule(at).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={title}
      hint={t('followUp.willBeTold')}
      action={t('common.save')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="at"
        label={t('followUp.when')}
        mode="datetime"
        only="future"
      />
    </FormSheet>
  );
}

/** Books or moves a pick-up or an appointment. */
export function ScheduleButton(props: Props) {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const title = t(props.booked ? 'followUp.reschedule' : 'followUp.schedule');
  return (
    <>
      <Button
        title={title}
        variant={props.booked ? 'soft' : 'solid'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ScheduleSheet
          {...props}
          title={title}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
