// Uploading and fetching logos and photos.
import { randomUUID } from 'node:crypto';
import { idField, LIMITS, mediaUrlField } from '@core/records';
import { idParamsSchema } from '@core/records/sync';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { bufferOf } from '../../adapters/database/columns';
import type { Feature } from '../../context';
import { notFound, parseOrRefuse } from '../../http/errors';
import { binarySchema, MULTIPART, readUpload } from '../../http/uploads';
import { takeStamps } from '../accounts/clock';
import { cleanImage } from './cleanImage';
import { mediaUrlOf, ownMediaUrls } from './queries';
import { media } from './tables';

const fieldsSchema = z.object({ id: idField.optional() });
const PHOTO = { fileField: 'file', what: 'A photo', mostBytes: LIMITS.photoBytes };

export const mediaRoutes: Feature = (app, { db, now }) => {
  app.post(
    '/media',
    {
      config: { documentedBody: fieldsSchema.extend({ file: binarySchema }) },
      schema: {
        summary: 'Upload a JPEG or PNG; a repeat of the same id changes nothing',
        consumes: MULTIPART,
        response: { 200: z.object({ url: mediaUrlField }) },
      },
    },
    async (request) => {
      const ownerId = request.accountId;
      const { fields, file } = await readUpload(request, PHOTO);
      const { id = randomUUID() } = parseOrRefuse(fieldsSchema, { id: fields.get('id') });
      const image = await cleanImage(file);
      await db.transaction(async (tx) => {
        await takeStamps(tx, ownerId, now(), 0);
        await tx
          .insert(media)
          .values({ id, ownerId, ...image })
          .onConflictDoNothing();
        if ((await ownMediaUrls(tx, ownerId, [id])).size === 0) throw notFound('image', 'id');
      });
      return { url: mediaUrlOf(id) };
    },
  );

  app.get(
    '/media/:id',
    {
      schema: {
        summary: 'One image',
        params: idParamsSchema,
        produces: ['image/jpeg', 'image/png'],
        response: { 200: binarySchema as z.ZodType },
      },
    },
    async ({ accountId, params }, reply) => {
      const [image] = await db
        .select({ mime: media.mime, content: bufferOf(media.content) })
        .from(media)
        .where(and(eq(media.id, params.id), eq(media.ownerId, accountId)));
      if (!image) throw notFound('image');
      return reply.type(image.mime).send(image.content);
    },
  );
};
