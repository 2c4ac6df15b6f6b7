import { createCachedRecordings, type RecordingFiles } from './cached-recordings';

const SIGNAL = new AbortController().signal;

function createRecordings(isReachable: (url: string) => boolean = () => true) {
  const urisByUrl = new Map<string, string>();
  const download = jest.fn<Promise<string>, Parameters<RecordingFiles['download']>>(async (url) => {
    if (!isReachable(url)) {
      throw new Error(`"${url}" is unreachable`);
    }
    urisByUrl.set(url, `file:///${url}`);
    return `file:///${url}`;
  });
  const playFile = jest.fn(async () => {});
  const recordings = createCachedRecordings({ findUri: async (url) => urisByUrl.get(url), download }, playFile);
  return { recordings, urisByUrl, download, playFile };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.useRealTimers());

test('plays a cached recording offline', async () => {
  let isOnline = true;
  const { recordings, playFile } = createRecordings(() => isOnline);
  await recordings.cache(['a'], SIGNAL);
  isOnline = false;

  await recordings.play('a', 0.7, SIGNAL);

  expect(playFile).toHaveBeenCalledWith('file:///a', 0.7, SIGNAL);
});

test('rejects a recording that is neither cached nor reachable, and fetches it on the next try', async () => {
  let isOnline = false;
  const { recordings, playFile } = createRecordings(() => isOnline);

  await expect(recordings.play('a', 1, SIGNAL)).rejects.toThrow('"a" is unreachable');
  isOnline = true;
  await recordings.play('a', 1, SIGNAL);

  expect(playFile).toHaveBeenCalledTimes(1);
});

test('downloads once when a recording is played while it is being cached', async () => {
  const { recordings, download } = createRecordings();

  await Promise.all([recordings.cache(['a'], SIGNAL), recordings.play('a', 1, SIGNAL)]);

  expect(download).toHaveBeenCalledTimes(1);
});

test('plays nothing when it is stopped during the download', async () => {
  const { recordings, playFile } = createRecordings();
  const controller = new AbortController();

  const playback = recordings.play('a', 1, controller.signal);
  controller.abort();
  await playback;

  expect(playFile).not.toHaveBeenCalled();
});

test('gives up on a download after 15 seconds', async () => {
  jest.useFakeTimers();
  const { recordings, download } = createRecordings();
  download.mockImplementation(
    (_, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  );

  const playback = recordings.play('a', 1, SIGNAL).catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await playback).toBe('Aborted');
});

test('keeps caching after one missing recording', async () => {
  const { recordings, urisByUrl } = createRecordings((url) => url !== 'b');

  await recordings.cache([...'abcdef'], SIGNAL);

  expect([...urisByUrl.keys()]).toEqual([...'acdef']);
});

test('stops caching when the server is unreachable', async () => {
  const { recordings, download } = createRecordings(() => false);

  await recordings.cache([...'abcdefghij'], SIGNAL);

  expect(download).toHaveBeenCalledTimes(4);
});
