import path from 'node:path';

import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { projectID } from 'firebase-functions/params';

import { renderMissingPage, renderProfilePage, renderUnavailablePage } from './sharing/render-page';
import { findShareProfile } from './sharing/share-link';

const PREVIEW_IMAGE_NAME = 'preview.png';
const JSON_EXTENSION = '.json';

const RESPONSE_HEADERS = {
  // A revoked link must stop working at once.
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Serves the page at `GET /{slug}`, the card data at `GET /{slug}.json`, and the image of link previews. */
export const getSharePage = onRequest({ invoker: 'public', maxInstances: 5 }, async (request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const resourceName = path.posix.basename(request.path);
  if (resourceName === PREVIEW_IMAGE_NAME) {
    response.sendFile(PREVIEW_IMAGE_NAME, { root: path.join(__dirname, '../assets'), maxAge: '7d' });
    return;
  }
  response.set(RESPONSE_HEADERS);
  const isDataRequest = resourceName.endsWith(JSON_EXTENSION);
  try {
    const profile = await findShareProfile(path.posix.basename(resourceName, JSON_EXTENSION), new Date());
    if (profile) {
      response.send(isDataRequest ? profile : renderProfilePage(profile, getPreviewImageUrl()));
    } else {
      response.status(404).send(isDataRequest ? { error: 'not-found' } : renderMissingPage());
    }
  } catch (error) {
    logger.error('Reading a shared profile failed', error);
    response.status(503).send(isDataRequest ? { error: 'unavailable' } : renderUnavailablePage());
  }
});

/** Link previews need an absolute address. This one holds under any custom domain, and trusts no request header. */
function getPreviewImageUrl(): string {
  return `https://us-central1-${projectID.value()}.cloudfunctions.net/getSharePage/${PREVIEW_IMAGE_NAME}`;
}
