import { driveError, json, type Answer, type Asked } from './http';

/** `cut` drops the connection, and `silence` never answers. */
export type Outcome = Answer | 'cut' | 'silence';

type Mishap = (asked: Asked, handle: (asked: Asked) => Answer) => Outcome;

const spoilt = (bytes: Buffer): Buffer => Buffer.from(bytes).fill('#', 0, 1);

/** What can be made to go wrong with a call. */
export const MISHAPS = {
  full: () => driveError(403, 'storageQuotaExceeded'),
  tooManyRequests: () => driveError(429, 'rateLimitExceeded'),
  userRateLimit: () => driveError(403, 'userRateLimitExceeded'),
  forbidden: () => driveError(403, 'domainPolicy'),
  serverError: () => driveError(500, 'backendError'),
  htmlPage: () => ({ status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Hotel Wi-Fi</h1>' }),
  silence: () => 'silence',
  /** A piece of an upload is lost on the way. The question of how much has arrived is still answered. */
  cut: (asked, handle) => (asked.method === 'PUT' && asked.body.length === 0 ? handle(asked) : 'cut'),
  /** The call takes effect, and its answer is lost. */
  lostAnswer: (asked, handle) => {
    handle(asked);
    return 'cut';
  },
  emptyPage: ({ url }) => json({ files: [], nextPageToken: url.searchParams.get('pageToken') ?? '0' }),
  spoiltUpload: (asked, handle) => handle({ ...asked, body: spoilt(asked.body) }),
  spoiltDownload: (asked, handle) => {
    const answer = handle(asked);
    return { ...answer, body: spoilt(Buffer.from(answer.body ?? '')) };
  },
} satisfies Record<string, Mishap>;

export type MishapName = keyof typeof MISHAPS;
