import {
  EXPORTS,
  baghdadDay,
  dayRange,
  type ExportName,
} from '@himma/contract';
import { Linking } from 'react-native';
import { reportAddress, useOverview } from '../../../api/ledger';
import {
  Card,
  DateField,
  DetailFrame,
  Figure,
  Figures,
  FormSheet,
  LinkRow,
  RowGroup,
  Section,
  useForm,
} from '../../../components';
import { Download } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { useSheets } from '../../../utils/useSheets';
import { MoneyChart } from './MoneyChart';

function ExportSheet({
  report,
  onClose,
}: {
  report: ExportName;
  onClose(): void;
}) {
  const { t } = useLocale();
  const today = baghdadDay(Date.now());
  const form = useForm(
    dayRange,
    { from: today.replace(/\d+$/, '01'), to: today },
    async range => {
      await Linking.openURL(await reportAddress(report, range));
      onClose();
    },
  );
  return (
    <FormSheet
      form={form}
      title={t(`overview.${report}File`)}
      hint={t('overview.fileHint')}
      action={t('overview.download')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="from"
        label={t('overview.from')}
        mode="date"
        only="past"
      />
      <DateField
        form={form}
        name="to"
        label={t('overview.to')}
        mode="date"
        only="past"
      />
    </FormSheet>
  );
}

export function OverviewScreen() {
  const { t, format } = useLocale();
  const sheets = useSheets<ExportName>();
  return (
    <DetailFrame title={t('overview.title')} reading={useOverview()}>
      {overview => (
        <>
          <Card>
            <Figures>
              <Figure
                name={t('money.raised')}
                value={format.money(overview.raised_iqd)}
                tone="brand"
              />
              <Figure
                name={t('money.delivered')}
                value={format.money(overview.delivered_iqd)}
                tone="success"
              />
              <Figure
                name={t('manage.undelivered')}
                value={format.money(Math.max(0, overview.undelivered_iqd))}
              />
              <Figure
                name={t('custody.title')}
                value={format.money(overview.cash_held_iqd)}
              />
              <Figure
                name={t('overview.bloodUnits')}
                value={format.number(overview.blood_units)}
                tone="danger"
              />
            </Figures>
          </Card>
          <Section title={t('overview.chart')}>
            <MoneyChart days={overview.days} />
          </Section>
          <Section title={t('overview.export')}>
            <RowGroup>
              {EXPORTS.map(report => (
                <LinkRow
                  key={report}
                  icon={Download}
                  title={t(`overview.${report}File`)}
                  onPress={sheets.opener(report)}
                />
              ))}
            </RowGroup>
          </Section>
          {sheets.shown && (
            <ExportSheet report={sheets.shown} onClose={sheets.close} />
          )}
        </>
      )}
    </DetailFrame>
  );
}
