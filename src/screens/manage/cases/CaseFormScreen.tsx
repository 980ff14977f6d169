import {
  MAX_CASE_PHOTOS,
  caseContent,
  field,
  targetRange,
} from '@himma/contract';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '../../../api/account';
import { changeCase, submitCase, type KnownCase } from '../../../api/cases';
import { apiUrl } from '../../../api/client';
import { useReference } from '../../../api/reference';
import {
  ChoiceRow,
  FieldMessage,
  FormScreen,
  GovernorateField,
  MoneyField,
  Notice,
  PhotosField,
  RowGroup,
  SelectField,
  TextField,
  toastSuccess,
  useForm,
  useLeaveSaved,
  usePhotoUploads,
} from '../../../components';
import { Pencil, Shapes, ShieldCheck } from '../../../components/icons';
import { useLocale } from '../../../i18n';

const typedCase = caseContent.omit({ photos: true }).extend({
  target_iqd: field.typedWhole(targetRange),
  consent: z.boolean().refine(Boolean),
});

export function CaseFormScreen({
  route,
}: StaticScreenProps<{ item?: KnownCase }>) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const leave = useLeaveSaved();
  const { poster } = useMe();
  const { item } = route.params;
  const draft = item?.pending_revision ?? item;

  const photos = usePhotoUploads(
    MAX_CASE_PHOTOS,
    draft?.photos?.map((id, at) => ({
      key: id,
      id,
      uri: apiUrl(draft.photo_urls![at]),
    })),
  );
  const initial = {
    title: draft?.title ?? '',
    description: draft?.description ?? '',
    category_id: draft?.category_id ?? '',
    governorate_code: draft?.governorate_code ?? poster?.governorate_code ?? '',
    target_iqd: format.digits(draft?.target_iqd ?? ''),
    consent: false,
  };

  const form = useForm(typedCase, initial, async values => {
    const content = { ...values, photos: photos.finishedIds() };
    if (item) {
      await changeCase(item.id, content);
      leave();
    } else {
      navigation.dispatch(
        StackActions.replace('Case', { id: (await submitCase(content)).id }),
      );
    }
    toastSuccess(t('review.sent'));
  });
  const consent = useController({ control: form.control, name: 'consent' });

  return (
    <FormScreen
      form={form}
      changed={photos.changed}
      title={t(item ? 'caseForm.edit' : 'caseForm.new')}
      action={t('review.send')}
    >
      <Notice
        text={t(
          item?.status === 'open' ? 'caseForm.liveNotice' : 'review.notice',
        )}
      />
      <TextField
        form={form}
        name="title"
        label={t('caseForm.title')}
        icon={Pencil}
      />
      <TextField
        form={form}
        name="description"
        label={t('caseForm.description')}
        hint={t('caseForm.descriptionHint')}
        multiline
      />
      <SelectField
        form={form}
        name="category_id"
        label={t('caseForm.category')}
        icon={Shapes}
        options={useReference().categories}
      />
      <GovernorateField form={form} name="governorate_code" />
      <MoneyField form={form} name="target_iqd" label={t('caseForm.target')} />
      <PhotosField
        photos={photos}
        label={t('photos.title')}
        hint={t('caseForm.photosHint', { most: MAX_CASE_PHOTOS })}
        hasCover
      />
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          icon={ShieldCheck}
          title={t('caseForm.consent')}
          chosen={consent.field.value}
          onPress={() => consent.field.onChange(!consent.field.value)}
        />
      </RowGroup>
      {consent.fieldState.invalid && (
        <FieldMessage text={t('caseForm.consentNeeded')} />
      )}
    </FormScreen>
  );
}
