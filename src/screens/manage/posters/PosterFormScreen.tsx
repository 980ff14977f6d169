import { POSTER_KINDS, posterContent, type Poster } from '@himma/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMe } from '../../../api/account';
import { applyAsPoster, changePoster } from '../../../api/posters';
import {
  ChoiceRow,
  FormScreen,
  GovernorateField,
  Notice,
  RowGroup,
  TextField,
  toastSuccess,
  useForm,
  useLeaveSaved,
} from '../../../components';
import { Building2, User } from '../../../components/icons';
import { useLocale } from '../../../i18n';
import { PosterRow } from '../../cases/PosterRow';

const kindIcons = { organization: Building2, individual: User };
const reviewTones = {
  new: 'brand',
  pending_review: 'brand',
  verified: 'success',
  rejected: 'warning',
} as const;

/** One's own application, in whatever state it is. Staff pass the poster that they are editing. */
export function PosterFormScreen({
  route,
}: StaticScreenProps<{ overseen?: Poster }>) {
  const { t } = useLocale();
  const me = useMe();
  const leave = useLeaveSaved();
  const { overseen } = route.params;
  const poster = overseen ?? me.poster;
  const review = poster?.review ?? 'new';
  const needsReview = !overseen && review !== 'verified';

  const initial = {
    name: poster?.name ?? '',
    kind: poster?.kind ?? 'organization',
    governorate_code: poster?.governorate_code ?? me.governorate_code ?? '',
  };
  const form = useForm(posterContent, initial, async content => {
    await (poster
      ? changePoster(poster.id, { ...content, version: overseen?.version })
      : applyAsPoster(content));
    toastSuccess(t(needsReview ? 'review.sent' : 'common.saved'));
    leave();
  });
  const chosen = form.watch('kind');

  return (
    <FormScreen
      form={form}
      title={t(poster ? 'apply.mine' : 'apply.title')}
      action={t(needsReview ? 'review.send' : 'common.save')}
    >
      {!overseen && (
        <Notice
          tone={reviewTones[review]}
          text={t(`apply.${review}`)}
          quote={poster?.reject_reason}
        />
      )}
      {poster?.verified && !overseen ? (
        <PosterRow poster={poster} />
      ) : (
        <>
          <RowGroup>
            {POSTER_KINDS.map(kind => (
              <ChoiceRow
                key={kind}
                icon={kindIcons[kind]}
                title={t(`posterKind.${kind}`)}
                hint={t(`apply.${kind}Hint`)}
                chosen={kind === chosen}
                onPress={() =>
                  form.setValue('kind', kind, { shouldDirty: true })
                }
              />
            ))}
          </RowGroup>
          <TextField
            form={form}
            name="name"
            label={t('apply.name')}
            icon={kindIcons[chosen]}
          />
        </>
      )}
      <GovernorateField form={form} name="governorate_code" />
    </FormScreen>
  );
}
