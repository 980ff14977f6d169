import { Image, StyleSheet } from 'react-native';
import { explain, hasCode } from '../../api/errors';
import { useLocale } from '../../i18n';
import { colors, radius, space, tones } from '../../theme';
import { Badge } from '../Badge';
import { Button, IconButton } from '../Button';
import { Glyph } from '../Glyph';
import { Check, ImagePlus, RotateCw, Star, Trash2 } from '../icons';
import { Label } from '../Label';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { Field, FieldMessage } from './Field';
import type { PhotoUploads, Upload } from './usePhotoUploads';

interface PhotosFieldProps {
  photos: PhotoUploads;
  label: string;
  hint?: string;
  /** The first photo is a cover, and any other can become it. */
  hasCover?: boolean;
}

function UploadState({
  photos,
  upload,
  hasCover,
}: Omit<PhotosFieldProps, 'label'> & { upload: Upload }) {
  const { t } = useLocale();
  if (hasCode(upload.failure, 'not_a_picture', 'photo_too_large')) {
    return null;
  }
  if (upload.failure) {
    return (
      <Button
        title={t('common.retry')}
        icon={RotateCw}
        variant="soft"
        onPress={() => photos.retry(upload)}
      />
    );
  }
  if (!upload.id) {
    return (
      <ProgressBar
        share={upload.progress ?? 0}
        tone="brand"
        label={t('photos.uploading')}
      />
    );
  }
  if (hasCover && upload !== photos.uploads[0]) {
    return (
      <Button
        title={t('photos.makeCover')}
        variant="plain"
        onPress={() => photos.makeCover(upload)}
      />
    );
  }
  return (
    <Row>
      {hasCover ? (
        <Badge title={t('photos.cover')} tone="brand" icon={Star} />
      ) : (
        <Badge title={t('photos.uploaded')} tone="success" icon={Check} />
      )}
    </Row>
  );
}

export function PhotosField({
  photos,
  label,
  hint,
  hasCover,
}: PhotosFieldProps) {
  const { t } = useLocale();
  return (
    <Field label={label} hint={hint}>
      <Column gap="sm">
        {photos.uploads.map((upload, at) => (
          <Column
            key={upload.key}
            role="group"
            aria-label={t('photos.numbered', { number: at + 1 })}
            gap="xs"
            style={styles.upload}
          >
            <Row gap="md">
              <Image
                aria-hidden
                source={{ uri: upload.uri }}
                style={styles.thumbnail}
              />
              <Column grow>
                <UploadState
                  photos={photos}
                  upload={upload}
                  hasCover={hasCover}
                />
              </Column>
              <IconButton
                icon={Trash2}
                label={t('photos.remove')}
                color={tones.danger.ink}
                onPress={() => photos.remove(upload)}
              />
            </Row>
            {upload.failure !== undefined && (
              <FieldMessage text={explain(upload.failure)} />
            )}
          </Column>
        ))}
        {photos.room > 0 && (
          <Tappable onPress={photos.add} style={styles.well}>
            <Glyph icon={ImagePlus} color={colors.brand} size={28} />
            <Label variant="label" color={colors.brand} center>
              {t('photos.add')}
            </Label>
          </Tappable>
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  upload: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: radius.button,
    backgroundColor: colors.hairline,
  },
  well: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brandLight,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
});
