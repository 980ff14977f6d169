import type { CaseReport } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { resolveReport, useCaseReports } from '../../../api/cases';
import {
  Button,
  ButtonRow,
  CallRow,
  Card,
  Label,
  Notice,
  RowGroup,
  ask,
} from '../../../components';
import { Flag } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { QueueFrame } from '../QueueFrame';

function ReportCard({ report }: { report: CaseReport }) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { reporter } = report;

  async function resolve() {
    if (
      await ask({
        title: t('report.resolve'),
        text: t('report.resolveEffect'),
        yes: t('report.resolve'),
      })
    ) {
      await resolveReport(report.id);
    }
  }

  return (
    <Card>
      <Label variant="lead" reads="own">
        {report.case_title || t('cases.removed')}
      </Label>
      <Notice
        tone="warning"
        icon={Flag}
        text={format.dateTime(report.created_at)}
        quote={report.reason ?? t('common.deletedAccount')}
      />
      {!!reporter?.phone && (
        <RowGroup>
          <CallRow
            title={t('followUp.call', { name: reporter.name ?? '' })}
            phone={reporter.phone}
          />
        </RowGroup>
      )}
      <ButtonRow>
        <Button
          title={t('cases.see')}
          variant="soft"
          onPress={() => navigation.navigate('Case', { id: report.case_id })}
        />
        <Button title={t('report.resolve')} onPress={resolve} />
      </ButtonRow>
    </Card>
  );
}

export function CaseReportsScreen() {
  const { t } = useLocale();
  return (
    <QueueFrame
      title={t('manage.reports')}
      list={useCaseReports()}
      renderRow={report => <ReportCard report={report} />}
    />
  );
}
