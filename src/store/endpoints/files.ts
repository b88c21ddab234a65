import type { PickedFile } from '../../types/deviceFiles';
import { fileRoutes, photoRoutes } from '../../types/files';
import { api, read, readPages, write, type StoreExtra } from './api';

interface PhotoChange {
  /** Without one, the photo is the signed-in therapist's. */
  childId?: string;
  /** Null removes the photo. */
  photo: PickedFile | null;
}

export const {
  useFilesInfiniteQuery,
  useFileQuery,
  useChildTherapistsQuery,
  useShareFileMutation,
  useDeleteFileMutation,
  useChangePhotoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    files: readPages(build, fileRoutes.files, ['files']),
    file: read(build, fileRoutes.file, ['files']),
    childTherapists: read(build, fileRoutes.childTherapists, ['bookings']),
    shareFile: write(build, fileRoutes.shareFile, ['files']),
    deleteFile: write(build, fileRoutes.deleteFile, ['files']),
    changePhoto: build.mutation<unknown, PhotoChange>({
      queryFn({ childId, photo }, { extra }) {
        const { client, transfers } = extra as StoreExtra;
        const params = { id: childId };
        const [save, remove] = childId
          ? [photoRoutes.saveChildPhoto, photoRoutes.removeChildPhoto]
          : [photoRoutes.saveMyPhoto, photoRoutes.removeMyPhoto];
        return photo
          ? transfers.upload({ route: save, params }, photo, { key: photo.uri })
          : client.send({ route: remove, params });
      },
      invalidatesTags: ['children', 'therapists'],
    }),
  }),
});
