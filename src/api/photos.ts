import { MINUTE } from '@himma/contract';
import type { Reply } from '@himma/contract/routes';
import type { PickedPhoto } from '../utils/device';
import { apiUrl, refusalIn, standardHeaders } from './client';
import { ApiError } from './errors';
import { session } from './session';

/** Uploads one photo. It uses XMLHttpRequest because `fetch` reports no progress. */
export function uploadPhoto(
  photo: PickedPhoto,
  key: string,
  onProgress: (share: number) => void,
) {
  const asker = session.get();
  const form = new FormData();
  form.append('idempotency_key', key);
  form.append('file', photo.file as Blob);

  return new Promise<Reply<'POST /photos'>>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', apiUrl('/photos'));
    Object.entries(standardHeaders()).forEach(header =>
      request.setRequestHeader(...header),
    );
    request.responseType = 'json';
    request.timeout = 3 * MINUTE;
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(total > 0 ? loaded / total : 0);
    request.onerror = request.ontimeout = () => reject(new ApiError('offline'));
    request.onload = () => {
      if (request.status < 300) {
        resolve(request.response);
      } else {
        reject(
          session.get() === asker
            ? refusalIn(request.response)
            : new ApiError('signed_out'),
        );
      }
    };
    request.send(form);
  });
}
