import type { Delivery } from '@himma/contract';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useStanding } from '../../api/account';
import { useCase } from '../../api/cases';
import { reverseDelivery, useDeliveries } from '../../api/ledger';
import {
  Badge,
  Button,
  Card,
  Column,
  Figure,
  Figures,
  Footer,
  InnerFrame,
  Label,
  Notice,
  PagedList,
  ReasonSheet,
  Row,
  StatusBadge,
} from '../../components';
import { PackageCheck, Undo2 } from '../../components/icons';
import { useLocale } from '../../i18n';
import { Gallery } from './Gallery';

function DeliveryCard({
  delivery,
  onReverse,
}: {
  delivery: Delivery;
  onReverse?(): void;
}) {
  const { t, format } = useLocale();
  const stands = !delivery.reversed && !delivery.reverses_id;
  return (
    <Card>
      <Row spread>
        <Column gap="none">
          <Label variant="lead" muted={!stands}>
            {format.money(Math.abs(delivery.amount_iqd))}
          </Label>
          <Label variant="caption" muted>
            {format.date(delivery.at)}
          </Label>
        </Column>
        {stands && (
          <Badge
            title={t('money.delivered')}
            icon={PackageCheck}
            tone="success"
          />
        )}
        {delivery.reversed && <StatusBadge status="reversed" />}
        {!!delivery.reverses_id && (
          <Badge title={t('deliveries.reversal')} icon={Undo2} tone="warning" />
        )}
      </Row>
      {!!delivery.note && <Label reads="own">{delivery.note}</Label>}
      {!!delivery.photo_url && <Gallery urls={[delivery.photo_url]} />}
      {stands && onReverse && (
        <Button
          title={t('deliveries.reverse')}
          variant="soft"
          tone="danger"
          onPress={onReverse}
        />
      )}
    </Card>
  );
}

/** What has been handed over for a case. Staff record and reverse entries here. */
export function DeliveriesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { id } = route.params;
  const { data: item } = useCase(id);
  const records = useStanding(item?.poster.id) === 'staff';
  const [reversing, setReversing] = useState<string>();
  const undelivered = item ? item.raised_iqd - item.delivered_iqd : 0;

  return (
    <InnerFrame title={t('deliveries.title')}>
      <PagedList
        list={useDeliveries(id)}
        renderRow={delivery => (
          <DeliveryCard
            delivery={delivery}
            onReverse={records ? () => setReversing(delivery.id) : undefined}
          />
        )}
        empty={{ icon: PackageCheck, title: t('deliveries.none') }}
      >
        {item && (
          <Card>
            <Label variant="label" reads="own">
              {item.title || t('cases.removed')}
            </Label>
            <Figures>
              <Figure
                name={t('money.raised')}
                value={format.money(item.raised_iqd)}
                tone="brand"
              />
              <Figure
                name={t('money.delivered')}
                value={format.money(item.delivered_iqd)}
                tone="success"
              />
            </Figures>
            {records && undelivered < 0 && (
              <Notice
                tone="warning"
                text={t('deliveries.exceeds', { amount: -undelivered })}
              />
            )}
          </Card>
        )}
      </PagedList>
      {records && undelivered > 0 && (
        <Footer>
          <Button
            title={t('deliveries.record')}
            size="large"
            onPress={() =>
              navigation.navigate('DeliveryForm', { caseId: id, undelivered })
            }
          />
        </Footer>
      )}
      {!!reversing && (
        <ReasonSheet
          title={t('deliveries.reverse')}
          hint={t('deliveries.reverseHint')}
          action={t('deliveries.reverse')}
          onClose={() => setReversing(undefined)}
          onSubmit={reason => reverseDelivery(reversing, reason)}
        />
      )}
    </InnerFrame>
  );
}
