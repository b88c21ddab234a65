import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { PHOTO_KINDS_HINT, PHOTO_SIZE_HINT } from '../../../src/rules/files';
import { photoRoutes } from '../../../src/types/files';
import { visibleChild, type Caller } from '../../platform/access';
import { visibleTherapistPhoto } from '../../platform/access/fileVisibility';
import type { Db, Tx } from '../../platform/database/openDatabase';
import type { Feature } from '../../platform/Feature';
import { found, notFound } from '../../platform/Refusal';
import { childFor } from '../children/records';
import { children } from '../children/schema';
import { makePortrait } from '../files/media/pictures';
import { admitUpload } from '../files/transfer/admitUpload';
import { receiveUpload, type Accepted } from '../files/transfer/receiveUpload';
import { serveDownload, type Download } from '../files/transfer/serveDownload';
import { serveUploads } from '../files/transfer/serveUploads';
import { withNewObject } from '../objects/withNewObject';
import { therapistProfiles } from '../therapists/schema';
import { photoUrl } from './photoUrl';

/** Points a profile at a stored photo, or at none, and returns the photo's address. */
type SetPhoto = (tx: Db | Tx, photoId: string | null) => Promise<string | null>;

const photosOnly: Accepted = {
  kinds: ['photo'],
  kindHint: PHOTO_KINDS_HINT,
  sizeHint: PHOTO_SIZE_HINT,
};

function download([owner]: { photoId: string | null }[]): Download {
  if (!owner?.photoId) throw notFound('photo');
  return { key: owner.photoId, mime: 'image/jpeg', name: 'photo.jpg' };
}

export const photosFeature: Feature = (context) => {
  const { db, clock, serve, api, providers } = context;

  const theChild = (caller: Caller, id: string) =>
    and(eq(children.id, id), visibleChild(caller, clock()));

  const childPhoto =
    (caller: Caller, id: string): SetPhoto =>
    async (tx, photoId) => {
      const rows = await tx
        .update(children)
        .set({ photoId })
        .where(theChild(caller, id))
        .returning({ url: photoUrl('children', children.id, children.photoId) });
      return found(rows, 'child').url;
    };

  const ownPhoto =
    (caller: Caller): SetPhoto =>
    async (tx, photoId) => {
      const { userId, photoId: column } = therapistProfiles;
      const rows = await tx
        .update(therapistProfiles)
        .set({ photoId })
        .where(eq(userId, caller.id))
        .returning({ url: photoUrl('therapists', userId, column) });
      return found(rows, 'therapist').url;
    };

  async function savePhoto(caller: Caller, request: FastifyRequest, setPhoto: SetPhoto) {
    async function write(objectId: string): Promise<void> {
      const path = await providers.storage.spoolPath(objectId);
      const { mime } = await receiveUpload(request.raw, path, photosOnly);
      await providers.storage.put(objectId, await makePortrait(path, mime));
    }
    const url = await admitUpload(context, caller, () => withNewObject(context, write, setPhoto));
    return { photoUrl: url! };
  }

  serveUploads(api, (serveUpload) => {
    serveUpload(photoRoutes.saveChildPhoto, async ({ caller, params, request }) => {
      await childFor(db, caller, params.id, clock());
      return savePhoto(caller, request, childPhoto(caller, params.id));
    });

    serveUpload(photoRoutes.saveMyPhoto, ({ caller, request }) =>
      savePhoto(caller, request, ownPhoto(caller)),
    );
  });

  serve(photoRoutes.removeChildPhoto, async ({ caller, params }) => {
    await childPhoto(caller, params.id)(db, null);
  });

  serve(photoRoutes.removeMyPhoto, async ({ caller }) => {
    await ownPhoto(caller)(db, null);
  });

  serveDownload(context, photoRoutes.childPhoto, async (caller, id) =>
    download(await db.select().from(children).where(theChild(caller, id))),
  );

  serveDownload(context, photoRoutes.therapistPhoto, async (caller, id) => {
    const theTherapist = and(eq(therapistProfiles.userId, id), visibleTherapistPhoto(caller));
    return download(await db.select().from(therapistProfiles).where(theTherapist));
  });
};
