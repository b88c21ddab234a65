import { v4 as uuid } from 'uuid';
import { checkFile } from '../../rules/files';
import type { PickedFile } from '../../types/deviceFiles';
import type { ApiFailure } from '../../types/errors';
import { fileRoutes } from '../../types/files';
import { api } from '../api';
import type { Thunk } from '../Thunk';
import { uploadAdded, uploadChanged, uploadRemoved, type Upload } from './uploadsSlice';

/** More would only share the same line, and each file would be at risk for longer. */
const AT_ONCE = 2;

const FINAL: ApiFailure['code'][] = ['too_large', 'unsupported_type', 'invalid', 'not_found'];

export type UploadTarget = Pick<Upload, 'childId' | 'shareWith'>;

/** Stops an upload, or clears one that has ended. */
export const removeUpload =
  ({ id, file }: Upload): Thunk =>
  async (dispatch, _, { transfers }) => {
    transfers.stop(id);
    dispatch(uploadRemoved(id));
    await transfers.discard(file.uri);
  };

const send =
  (upload: Upload): Thunk =>
  async (dispatch, _, { client, transfers }) => {
    const { id, childId, file, shareWith } = upload;
    dispatch(uploadChanged({ id, status: 'sending', sentBytes: 0 }));

    let { error } = await transfers.upload(
      {
        route: fileRoutes.uploadFile,
        params: { id: childId, fileId: id },
        query: { name: file.name },
      },
      file,
      { key: id, onProgress: (sentBytes) => dispatch(uploadChanged({ id, sentBytes })) },
    );
    if (!error && shareWith) {
      const body = { sharedWith: [shareWith] };
      const shared = await client.send({ route: fileRoutes.shareFile, params: { id }, body });
      error = shared.error && {
        ...shared.error,
        message: `The file was added, but not shared. ${shared.error.message}`,
      };
    }

    // Also after a failure, since the file may have arrived and only the reply been lost.
    dispatch(api.util.invalidateTags(['Files']));
    if (!error) return dispatch(removeUpload(upload));
    const status = FINAL.includes(error.code) ? 'refused' : 'failed';
    dispatch(uploadChanged({ id, status, problem: error.fields?.name ?? error.message }));
  };

const sendWaiting = (): Thunk => async (dispatch, getState) => {
  const having = (wanted: Upload['status']) =>
    getState().uploads.filter(({ status }) => status === wanted);
  const free = Math.max(0, AT_ONCE - having('sending').length);
  await Promise.all(
    having('waiting')
      .slice(0, free)
      .map((upload) => dispatch(send(upload)).then(() => dispatch(sendWaiting()))),
  );
};

/** Uploads belong to the store, so they go on when their screen is left. */
export const addUploads =
  (target: UploadTarget, files: PickedFile[]): Thunk =>
  async (dispatch) => {
    for (const file of files) {
      const verdict = checkFile(file);
      const outcome = verdict.allowed
        ? ({ status: 'waiting' } as const)
        : ({ status: 'refused', problem: verdict.reason } as const);
      dispatch(uploadAdded({ id: uuid(), ...target, file, sentBytes: 0, ...outcome }));
    }
    await dispatch(sendWaiting());
  };

export const retryUpload =
  ({ id }: Upload): Thunk =>
  async (dispatch) => {
    dispatch(uploadChanged({ id, status: 'waiting', problem: undefined }));
    await dispatch(sendWaiting());
  };
