import type { IncomingHttpHeaders } from 'node:http';

export interface Asked {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export function json(value: unknown, status = 200): Answer {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

/** An error in the shape that Drive gives it. */
export function driveError(status: number, reason: string): Answer {
  return json({ error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } }, status);
}
