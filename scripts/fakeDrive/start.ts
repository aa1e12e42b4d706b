// Serves the web build with a fake Drive behind it, so that backup and restore can be tried without Google.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { serve } from '../serve';
import { startFakeDrive } from './server';

// A copy, so that dist/ stays the build that has no Drive.
const SITE = '.cache/fake-drive-site';

async function main(): Promise<void> {
  const { port } = await startFakeDrive();
  rmSync(SITE, { recursive: true, force: true });
  cpSync('dist', SITE, { recursive: true });
  writeFileSync(`${SITE}/fake-drive.js`, `globalThis.fakeDrive = ${JSON.stringify({ port })};`);
  const page = readFileSync(`${SITE}/index.html`, 'utf8');
  writeFileSync(
    `${SITE}/index.html`,
    page.replace('</head>', '<script src="/fake-drive.js"></script></head>'),
  );

  const { url } = await serve(SITE);
  console.log(`Moto Diary with a fake Drive: ${url}`);
  console.log('A private window plays the second phone. The backups are gone when this command stops.');
}

void main();
