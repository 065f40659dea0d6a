import { webPageRequestSchema } from './webPageProtocol';

const isAccepted = (url) => webPageRequestSchema.safeParse({ url }).success;

test.each([
  'lyrics.example/song',
  ' HTTPS://Lyrics.example/a song?id=1#top\n',
  'lyrics.example/go?to=https://other.example',
  'paroles-été.example/chanson',
])('accepts %j', (url) => {
  expect(isAccepted(url)).toBe(true);
});

test.each([
  '',
  'Rowing Home',
  'rowinghome',
  'St. Kilda song',
  'javascript:go.now()',
  'ftp://lyrics.example',
  'https://',
])('rejects %j', (url) => {
  expect(isAccepted(url)).toBe(false);
});
