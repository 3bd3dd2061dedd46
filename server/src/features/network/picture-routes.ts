import Joi from 'joi';
import { publicAccess } from '../../access/public-access.ts';
import { adminAccess } from '../../access/staff-access.ts';
import { readItem } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { savePicture, type PictureRow } from '../../tables/pictures.ts';
import type { PictureApi } from './contract.ts';

export const pictureRoutes: Routes<PictureApi> = {
  'POST /staff/pictures': defineRoute({
    summary: "Store a PNG, JPEG or WebP file, for a shop item's picture or an operator's logo",
    access: adminAccess,
    maxBodyBytes: 2 * 1024 * 1024,
    body: { base64: Joi.string().required() },
    handle: async ({ body }, { database }) => ({
      url: await savePicture(database, Buffer.from(body.base64, 'base64')),
    }),
  }),

  'GET /pictures/:id': defineRoute({
    summary: 'Download a picture',
    access: publicAccess,
    async handle({ params }, { database }) {
      const picture = await readItem<PictureRow>(database, database('pictures'), params.id);
      return new Response(new Uint8Array(picture.bytes), {
        headers: {
          'content-type': picture.contentType,
          'x-content-type-options': 'nosniff',
          // A new picture gets a new id.
          'cache-control': 'public, max-age=31536000, immutable',
        },
      });
    },
  }),
};
