import type { PosterDetail } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { changePoster } from '../../../api/posters';
import {
  CallRow,
  DangerRow,
  LinkRow,
  Notice,
  ReasonSheet,
  RowGroup,
  ask,
} from '../../../components';
import { BadgeCheck, Ban, Pencil } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { ReviewFooter } from '../ReviewFooter';

interface Props {
  poster: PosterDetail;
}

const verify = ({ id, version }: PosterDetail) =>
  changePoster(id, { verified: true, version });
const turnDown = ({ id, version }: PosterDetail, reject_reason: string) =>
  changePoster(id, { verified: false, reject_reason, version });

export function PosterReview({ poster }: Props) {
  const { t } = useLocale();
  return (
    <ReviewFooter
      effect={t('review.posterEffect')}
      onApprove={() => verify(poster)}
      onReject={reason => turnDown(poster, reason)}
    />
  );
}

/** What staff can do on a poster's page. */
export function PosterTools({ poster }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [suspending, setSuspending] = useState(false);
  const { owner } = poster;

  async function restore() {
    if (
      await ask({
        title: t('poster.restore'),
        text: t('review.posterEffect'),
        yes: t('review.approve'),
      })
    ) {
      await verify(poster);
    }
  }

  return (
    <>
      {!!poster.reject_reason && (
        <Notice
          tone="warning"
          text={t('review.teamSaid')}
          quote={poster.reject_reason}
        />
      )}
      <RowGroup>
        {!!owner?.phone && (
          <CallRow
            title={t('followUp.call', { name: owner.name ?? '' })}
            phone={owner.phone}
          />
        )}
        {owner && (
          <LinkRow
            icon={Pencil}
            title={t('common.edit')}
            onPress={() =>
              navigation.navigate('PosterForm', { overseen: poster })
            }
          />
        )}
        {owner && poster.review === 'rejected' && (
          <LinkRow
            icon={BadgeCheck}
            title={t('poster.restore')}
            onPress={restore}
          />
        )}
        {poster.verified && (
          <DangerRow
            icon={Ban}
            title={t('poster.suspend')}
            onPress={() => setSuspending(true)}
          />
        )}
      </RowGroup>
      {suspending && (
        <ReasonSheet
          title={t('poster.suspend')}
          hint={t('poster.suspendEffect')}
          action={t('poster.suspend')}
          onClose={() => setSuspending(false)}
          onSubmit={reason => turnDown(poster, reason)}
        />
      )}
    </>
  );
}
