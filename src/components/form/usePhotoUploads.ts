import { useRef, useState } from 'react';
import { ApiError } from '../../api/errors';
import { uploadPhoto } from '../../api/photos';
import { freshKey } from '../../api/writes';
import { useLocale } from '../../i18n';
import { useDevice, type PickedPhoto } from '../../utils/device';
import { toastProblem } from '../Toasts';

export interface Upload {
  key: string;
  uri: string;
  /** Set once the server has it. */
  id?: string;
  picked?: PickedPhoto;
  progress?: number;
  failure?: unknown;
}

/** A form's photos, each uploaded as soon as it is picked, one at a time. */
export function usePhotoUploads(most: number, initial: Upload[] = []) {
  const { t } = useLocale();
  const { pickPhotos } = useDevice();
  const [uploads, setUploads] = useState(initial);
  const queue = useRef(Promise.resolve());
  const keysOf = (list: Upload[]) => list.map(upload => upload.key).join();

  function send({ key, picked }: Upload) {
    const update = (change: Partial<Upload>) =>
      setUploads(all =>
        all.map(upload =>
          upload.key === key ? { ...upload, ...change } : upload,
        ),
      );
    update({ failure: undefined, progress: 0 });
    queue.current = queue.current
      .then(() => uploadPhoto(picked!, key, progress => update({ progress })))
      .then(({ id }) => update({ id }))
      .catch(failure => update({ failure }));
  }

  return {
    uploads,
    room: most - uploads.length,
    changed: keysOf(uploads) !== keysOf(initial),
    retry: send,
    remove: ({ key }: Upload) =>
      setUploads(all => all.filter(upload => upload.key !== key)),
    makeCover: ({ key }: Upload) =>
      setUploads(all =>
        [...all].sort((a, b) => Number(b.key === key) - Number(a.key === key)),
      ),

    async add() {
      const room = most - uploads.length;
      const picked = await pickPhotos(room);
      if (typeof picked === 'string') {
        toastProblem(t(`photos.${picked}`));
        return;
      }
      if (picked.length > room) {
        toastProblem(t('problems.too_many_items', { limit: most }));
      }
      const added = picked
        .slice(0, room)
        .map(photo => ({ key: freshKey(), uri: photo.uri, picked: photo }));
      setUploads(all => [...all, ...added]);
      added.forEach(send);
    },

    /** The ids in order, for a submit. It refuses while a photo is unfinished. */
    finishedIds() {
      const ids = uploads.flatMap(upload => upload.id ?? []);
      if (ids.length < uploads.length) {
        throw new ApiError('photos_unfinished');
      }
      return ids;
    },
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
