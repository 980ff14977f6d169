import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useStanding } from '../../api/account';
import { reportCase, useCase, type KnownCase } from '../../api/cases';
import {
  Button,
  DetailFrame,
  Footer,
  Label,
  Notice,
  ReasonSheet,
  Segments,
  toastSuccess,
  useShown,
} from '../../components';
import { Flag, HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useSheets } from '../../utils/useSheets';
import { DonateSheet } from '../donations/DonateSheet';
import { CaseReview, CaseTools } from '../manage/cases/CaseTools';
import { CaseStory } from './CaseStory';
import { ShareButton } from './ShareButton';

/** For its owner and staff, a case with an edit in review shows either version. */
function Versions({ item }: { item: KnownCase }) {
  const { t } = useLocale();
  const [version, setVersion] = useState<'proposed' | 'live'>('proposed');
  const edit = item.pending_revision;
  return (
    <>
      {edit && (
        <Segments
          options={(['proposed', 'live'] as const).map(value => ({
            value,
            label: t(`review.${value}`),
          }))}
          chosen={version}
          onChoose={setVersion}
        />
      )}
      <CaseStory
        item={
          edit && version === 'proposed'
            ? {
                ...item,
                ...edit,
                remaining_iqd: Math.max(0, edit.target_iqd - item.raised_iqd),
              }
            : item
        }
      />
    </>
  );
}

const isPublic = (item: KnownCase) =>
  item.approved_at !== null && item.poster.verified;

export function CaseScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useLocale();
  const { id } = route.params;
  const reading = useCase(id);
  const { cutOff } = useShown(reading);
  const standing = useStanding(reading.data?.poster.id);
  const sheets = useSheets<'donate' | 'report'>();

  function renderFooter(item: KnownCase) {
    if (standing === 'staff' && item.submitted_at) {
      // Nothing is approved from a list row, before its whole text has arrived.
      return item.description !== undefined && <CaseReview item={item} />;
    }
    return (
      item.status === 'open' &&
      item.poster.verified &&
      standing !== 'owner' && (
        <Footer>
          {cutOff && (
            <Label variant="caption" muted center>
              {t('offline.needed')}
            </Label>
          )}
          <Button
            title={t('donate.action')}
            icon={HandHeart}
            size="large"
            disabled={cutOff}
            onPress={sheets.opener('donate')}
          />
        </Footer>
      )
    );
  }

  return (
    <DetailFrame
      title={t('cases.one')}
      reading={reading}
      renderFooter={renderFooter}
      renderAction={item =>
        isPublic(item) && (
          <ShareButton text={item.title} path={`/share/cases/${id}`} />
        )
      }
    >
      {item => (
        <>
          {item.status === 'funded' && (
            <Notice tone="success" text={t('cases.fundedNotice')} />
          )}
          {standing === 'owner' && !!item.submitted_at && (
            <Notice text={t('review.waiting')} />
          )}
          {!!item.reject_reason && (
            <Notice
              tone="warning"
              text={t('review.teamSaid')}
              quote={item.reject_reason}
            />
          )}
          <Versions item={item} />
          {standing && item.description !== undefined && (
            <CaseTools item={item} standing={standing} />
          )}
          {!standing && (
            <Button
              title={t('report.action')}
              icon={Flag}
              variant="plain"
              onPress={sheets.opener('report')}
            />
          )}

          {sheets.shown === 'donate' && (
            <DonateSheet item={item} onClose={sheets.close} />
          )}
          {sheets.shown === 'report' && (
            <ReasonSheet
              title={t('report.action')}
              hint={t('report.hint')}
              action={t('report.send')}
              onClose={sheets.close}
              onSubmit={reason =>
                reportCase(id, reason).then(() =>
                  toastSuccess(t('report.sent')),
                )
              }
            />
          )}
        </>
      )}
    </DetailFrame>
  );
}
