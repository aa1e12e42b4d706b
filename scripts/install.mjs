// Installs the packages when one is missing or differs from the lock file. It may import nothing from them.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const read = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined);

const { dependencies, devDependencies } = read('package.json');
// npm leaves package-lock.json out of a tarball, so `prepack` copies it to the other name.
const lock = read('package-lock.json') ?? read('npm-shrinkwrap.json');

function isInstalled(name) {
  const version = read(`node_modules/${name}/package.json`)?.version;
  return version !== undefined && (!lock || version === lock.packages[`node_modules/${name}`]?.version);
}

// npm writes its own list last, so an install that was cut short has none.
const isFinished = existsSync('node_modules/.package-lock.json');

if (!isFinished || !Object.keys({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  console.error('Installing the packages…');
  const command = `npm ${lock ? 'ci' : 'install'} --include=dev --no-audit --no-fund`;
  const { status } = spawnSync(command, { shell: true, stdio: ['inherit', process.stderr, 'inherit'] });
  process.exitCode = status ?? 1;
}
