import { File, Paths, UploadType } from 'expo-file-system';

import { TrackError } from '@/lib/sync/tracks/trackErrors';

import { trackTransport } from './trackTransfer';

// expo-file-system's own classes run here. Its mock downloads the text "mock:<url>".
const signedUrl = 'https://project.invalid/storage/v1/object/sign/track.m4a?token=abc';
const { signal } = new AbortController();

function createTrackObject() {
  const responseBodies = [];
  return {
    responseBodies,
    contentType: 'audio/mp4',
    createDownloadUrl: async () => signedUrl,
    uploadWithSignedUrl: async (put) => void responseBodies.push(await put(signedUrl)),
  };
}

function createSourceUri() {
  const file = new File(Paths.document, 'track.m4a');
  file.write('audio');
  return file.uri;
}

function failDownloadOnce(message) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, destination) => {
    destination.write('partial');
    throw new Error(message);
  });
}

afterEach(() => jest.restoreAllMocks());

test('an upload sends the file as a PUT body and returns the response body', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ body: '{"Key":"a"}' });
  const object = createTrackObject();
  const sourceUri = createSourceUri();

  await trackTransport.uploadFile(object, sourceUri, signal);

  expect(upload.mock.contexts[0].uri).toBe(sourceUri);
  expect(upload).toHaveBeenCalledWith(signedUrl, {
    httpMethod: 'PUT',
    uploadType: UploadType.BINARY_CONTENT,
    headers: { 'Content-Type': 'audio/mp4' },
    sessionType: 'foreground',
    signal,
  });
  expect(object.responseBodies).toEqual(['{"Key":"a"}']);
});

test('an aborted signal rejects the upload', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(
    trackTransport.uploadFile(createTrackObject(), createSourceUri(), controller.signal),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

test('a download is a file in the cache directory until it is released', async () => {
  const download = await trackTransport.downloadFile(createTrackObject(), signal);
  expect(Buffer.from(await download.readBytes()).toString()).toBe(`mock:${signedUrl}`);
  expect(Paths.cache.list().map(({ uri }) => uri)).toEqual([download.uri]);

  download.release();
  expect(Paths.cache.list()).toEqual([]);
});

test('an interrupted download rejects as unreachable and leaves no partial file', async () => {
  failDownloadOnce('java.net.SocketTimeoutException: timeout');
  await expect(trackTransport.downloadFile(createTrackObject(), signal)).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(Paths.cache.list()).toEqual([]);
});

test('a full disk is reported as such, not as a network failure', async () => {
  failDownloadOnce('java.io.IOException: write failed: ENOSPC (No space left on device)');
  const error = await trackTransport.downloadFile(createTrackObject(), signal).catch((e) => e);
  expect(error).toBeInstanceOf(TrackError);
  expect(error.message).toContain('storage is full');
});
