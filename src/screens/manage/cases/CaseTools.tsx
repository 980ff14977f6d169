import { canMove } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { changeCase, type KnownCase } from '../../../api/cases';
import { LinkRow, RowGroup, Section } from '../../../components';
import { PackageCheck, Pencil, ReceiptText } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { CloseRow } from '../CloseRow';
import { ReviewFooter } from '../ReviewFooter';

export function CaseReview({ item: { id, version } }: { item: KnownCase }) {
  const { t } = useLocale();
  return (
    <ReviewFooter
      effect={t('review.caseEffect')}
      onApprove={() => changeCase(id, { status: 'open', version })}
      onReject={reject_reason =>
        changeCase(id, { status: 'rejected', reject_reason, version })
      }
    />
  );
}

/** What its owner and staff can do with a case. */
export function CaseTools({
  item,
  standing,
}: {
  item: KnownCase;
  standing: 'owner' | 'staff';
}) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { id, status } = item;
  const editable =
    standing === 'owner' && status !== 'funded' && status !== 'closed';
  const closable = canMove('case', status, 'closed', standing);
  const approved = !!item.approved_at;

  return (
    (editable || closable || approved) && (
      <Section title={t('tabs.manage')}>
        <RowGroup>
          {editable && (
            <LinkRow
              icon={Pencil}
              title={t('caseForm.edit')}
              onPress={() => navigate('CaseForm', { item })}
            />
          )}
          {approved && standing === 'staff' && (
            <LinkRow
              icon={ReceiptText}
              title={t('manage.caseDonations')}
              onPress={() => navigate('AllDonations', { case_id: id })}
            />
          )}
          {approved && (
            <LinkRow
              icon={PackageCheck}
              title={t('deliveries.title')}
              onPress={() => navigate('Deliveries', { id })}
            />
          )}
          {closable && (
            <CloseRow
              title={t('cases.close')}
              effect={t('cases.closeEffect')}
              standing={standing}
              onClose={reject_reason =>
                changeCase(id, { status: 'closed', reject_reason })
              }
            />
          )}
        </RowGroup>
      </Section>
    )
  );
}
