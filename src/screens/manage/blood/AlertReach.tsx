import { problem, type RequestDetail } from '@himma/contract';
import { useState } from 'react';
import { z } from 'zod';
import { widenAlert, type KnownRequest } from '../../../api/blood';
import { useReference } from '../../../api/reference';
import {
  Badge,
  Button,
  Card,
  ChipsField,
  Figure,
  Figures,
  FormSheet,
  Row,
  Section,
  useForm,
} from '../../../components';
import { BellRing, MapPin } from '../../../components/icons';
import { useLocale } from '../../../i18n';

const widening = z.object({
  governorates: z.array(z.string()).min(1, problem('required')),
});

function WidenSheet({
  id,
  reached,
  onClose,
}: {
  id: string;
  reached: string[];
  onClose(): void;
}) {
  const { t } = useLocale();
  const others = useReference().governorates.filter(
    ({ value }) => !reached.includes(value),
  );
  const form = useForm(widening, { governorates: [] }, ({ governorates }) =>
    widenAlert(id, governorates).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('alerts.widen')}
      action={t('alerts.send')}
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="governorates"
        label={t('alerts.where')}
        options={others}
      />
    </FormSheet>
  );
}

/** For staff: how far a request's alert went, and the way to send it further. */
export function AlertReach({
  request,
  alerts,
}: {
  request: KnownRequest;
  alerts: NonNullable<RequestDetail['alerts']>;
}) {
  const { t, format } = useLocale();
  const { governorateName } = useReference();
  const [open, setOpen] = useState(false);
  return (
    <Section title={t('alerts.title')}>
      <Card>
        <Figures>
          <Figure name={t('alerts.told')} value={format.number(alerts.told)} />
          <Figure
            name={t('alerts.cameForward')}
            value={format.number(alerts.came_forward)}
          />
        </Figures>
        <Row wrap>
          {alerts.governorates.map(code => (
            <Badge key={code} title={governorateName(code)} icon={MapPin} />
          ))}
        </Row>
        {request.status === 'open' && request.urgency === 'critical' && (
          <Button
            title={t('alerts.widen')}
            icon={BellRing}
            variant="soft"
            onPress={() => setOpen(true)}
          />
        )}
      </Card>
      {open && (
        <WidenSheet
          id={request.id}
          reached={alerts.governorates}
          onClose={() => setOpen(false)}
        />
      )}
    </Section>
  );
}
