import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Footer,
  ReasonSheet,
  ask,
  toastSuccess,
} from '../../components';
import { useLocale } from '../../i18n';

interface ReviewFooterProps {
  /** What approving will do. */
  effect: string;
  onApprove(): Promise<unknown>;
  onReject(reason: string): Promise<unknown>;
}

/** Approve, or reject with a reason; then back to the queue. */
export function ReviewFooter({
  effect,
  onApprove,
  onReject,
}: ReviewFooterProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [rejecting, setRejecting] = useState(false);

  function finish(outcome: 'approved' | 'rejected') {
    toastSuccess(t(`review.${outcome}`));
    navigation.goBack();
  }

  async function approve() {
    if (
      await ask({
        title: t('review.approveTitle'),
        text: effect,
        yes: t('review.approve'),
      })
    ) {
      await onApprove();
      finish('approved');
    }
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          title={t('review.reject')}
          variant="soft"
          tone="danger"
          size="large"
          onPress={() => setRejecting(true)}
        />
        <Button title={t('review.approve')} size="large" onPress={approve} />
      </ButtonRow>
      {rejecting && (
        <ReasonSheet
          title={t('review.rejectTitle')}
          hint={t('review.reasonHint')}
          action={t('review.reject')}
          onClose={() => setRejecting(false)}
          onSubmit={reason => onReject(reason).then(() => finish('rejected'))}
        />
      )}
    </Footer>
  );
}
