import { onRequest } from 'firebase-functions/https';

import { RECORDING_COLLECTION, RECORDING_ID_PATTERN } from '@/domain/content/publication';

import { firestore } from './admin';

/** Serves `GET /{recordingId}`. The id is a hash of the audio, so a response never changes. */
export const getRecording = onRequest({ cors: true, invoker: 'public' }, async (request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const recordingId = request.path.split('/').at(-1) ?? '';
  const document = RECORDING_ID_PATTERN.test(recordingId)
    ? await firestore.collection(RECORDING_COLLECTION).doc(recordingId).get()
    : undefined;
  const audio: unknown = document?.get('audio');
  if (!Buffer.isBuffer(audio)) {
    response.sendStatus(404);
    return;
  }
  response.set('Cache-Control', 'public, max-age=31536000, immutable').type(recordingId).send(audio);
});
