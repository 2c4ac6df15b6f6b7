import { getEmulatorRecordingUrl, PROJECT_ID } from '@/scripts/dev/emulators';
import { LOOPBACK_HOST } from '@/scripts/dev/ports';
import { connectFirestore } from '@/scripts/publish/connect-firestore';

const BASE_URL = getEmulatorRecordingUrl(LOOPBACK_HOST);
const firestore = connectFirestore(PROJECT_ID);

afterAll(() => firestore.terminate());

test('serves a recording to a guest with immutable cache headers', async () => {
  await firestore.doc('recordings/00000000000000aa.mp3').set({ audio: Buffer.from([255, 251, 0]) });

  const response = await fetch(`${BASE_URL}/00000000000000aa.mp3`);

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([255, 251, 0]);
  expect(response.headers.get('content-type')).toBe('audio/mpeg');
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each(['00000000000000bb.mp3', 'not-an-id', ''])('answers 404 without cache headers for "%s"', async (id) => {
  const response = await fetch(`${BASE_URL}/${id}`);

  expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
});
