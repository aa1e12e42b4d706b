// Prints the storage keys and values that hold the diary in a backup file.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { storageEntriesFor } from './storageEntries';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { paid: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file) throw new Error('Usage: npm run -s seed -- FILE [--paid]');
  console.log(JSON.stringify(await storageEntriesFor(readFileSync(file, 'utf8'), values)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
