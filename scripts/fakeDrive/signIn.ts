import { createHash, randomUUID } from 'node:crypto';
import { json, type Answer, type Asked } from './http';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

export interface FakeSignIn {
  /** Clearing these expires them. */
  accessTokens: Set<string>;
  /** Clearing these withdraws the rider's consent. */
  refreshTokens: Set<string>;
  consentPage(asked: Asked): Answer;
  decide(asked: Asked): Answer;
  token(asked: Asked): Answer;
}

const CONSENT_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Fake Drive</title><body style="font: 16px system-ui; margin: 24px"><h1>Fake Drive</h1>
<p>This is not Google. Backups stay in the memory of a server on this machine.</p>
<form method="post"><button name="answer" value="allow">Allow</button> <button name="answer" value="deny">Deny</button></form>`;

/** As strict as the app must be: PKCE, the one scope, and a way back that stays on this machine or in the app. */
function isProperRequest(query: URLSearchParams): boolean {
  return (
    query.get('response_type') === 'code' &&
    query.get('scope') === SCOPE &&
    query.get('code_challenge_method') === 'S256' &&
    ['client_id', 'code_challenge', 'state'].every((name) => query.get(name)) &&
    /^(http:\/\/(127\.0\.0\.1|localhost):\d+\/|app\.motodiary:\/)/.test(query.get('redirect_uri') ?? '')
  );
}

/** Google's authorization and token endpoints, for one account. */
export function createFakeSignIn(): FakeSignIn {
  const requests = new Map<string, URLSearchParams>();
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();

  function issue(tokens: Set<string>, kind: string): string {
    const token = `fake-${kind}-token-${randomUUID()}`;
    tokens.add(token);
    return token;
  }

  function redeem(form: URLSearchParams): boolean {
    const code = form.get('code') ?? '';
    const request = requests.get(code);
    requests.delete(code);
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    return (
      request?.get('code_challenge') === challenge &&
      ['client_id', 'redirect_uri'].every((name) => request.get(name) === form.get(name))
    );
  }

  return {
    accessTokens,
    refreshTokens,

    consentPage: ({ url }) =>
      isProperRequest(url.searchParams)
        ? { status: 200, headers: { 'content-type': 'text/html' }, body: CONSENT_PAGE }
        : json({ error: 'invalid_request' }, 400),

    decide({ url: { searchParams: query }, body }) {
      if (!isProperRequest(query)) return json({ error: 'invalid_request' }, 400);
      const back = new URLSearchParams({ state: query.get('state') ?? '' });
      if (new URLSearchParams(body.toString()).get('answer') === 'allow') {
        const code = randomUUID();
        requests.set(code, query);
        back.set('code', code);
      } else {
        back.set('error', 'access_denied');
      }
      return { status: 303, headers: { location: `${query.get('redirect_uri')}?${back}` } };
    },

    token({ body }) {
      const form = new URLSearchParams(body.toString());
      const isFirst = form.get('grant_type') === 'authorization_code';
      const isGranted = isFirst ? redeem(form) : refreshTokens.has(form.get('refresh_token') ?? '');
      if (!isGranted) return json({ error: 'invalid_grant' }, 400);
      return json({
        access_token: issue(accessTokens, 'access'),
        refresh_token: isFirst ? issue(refreshTokens, 'refresh') : undefined,
        expires_in: 3599,
        scope: SCOPE,
        token_type: 'Bearer',
      });
    },
  };
}
