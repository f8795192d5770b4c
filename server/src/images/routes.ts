import { idParamsSchema, NotFoundError } from '@nearpost/domain';
import { Router } from 'express';

import type { ServiceContext } from '../context';
import { IMAGE_MEDIA_TYPE } from './encoding';
import { selectImage } from './queries';

export function createImagesRouter(context: ServiceContext): Router {
  const router = Router();

  // Public, because guests see crests in the match list. The id is random, and its content never changes.
  router.get('/images/:id', async (request, response) => {
    const image = await selectImage(context.pool, idParamsSchema.parse(request.params).id);
    if (!image) throw new NotFoundError('image');
    response
      .set({
        'Content-Type': IMAGE_MEDIA_TYPE,
        'Cache-Control': 'public, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      })
      .send(image.content);
  });

  return router;
}
