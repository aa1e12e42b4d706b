// Cuts the text and icon fonts down to the glyphs in use. Run it after adding a name to icons.json.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const OUT = 'assets/fonts';
const INTER = 'node_modules/@expo-google-fonts/inter';
const MDI = 'node_modules/@mdi/font';
const WEIGHTS = { Regular: '400Regular', SemiBold: '600SemiBold', Bold: '700Bold' };

// Latin, punctuation and currency signs. The phone's own font draws anything else.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x2009, 0x2026],
  [0x202f, 0x203a],
  [0x20a0, 0x20bf],
  [0x2192, 0x2192],
  [0x2212, 0x2212],
];

async function cut(source, target, codePoints) {
  const options = { targetFormat: 'truetype', noLayoutClosure: true };
  const font = await subsetFont(await readFile(source), String.fromCodePoint(...codePoints), options);
  await writeFile(`${OUT}/${target}.ttf`, font);
}

const letters = TEXT_RANGES.flatMap(([from, to]) =>
  Array.from({ length: to - from + 1 }, (_, i) => from + i),
);
for (const [name, weight] of Object.entries(WEIGHTS)) {
  await cut(`${INTER}/${weight}/Inter_${weight}.ttf`, `Inter-${name}`, letters);
}

const css = await readFile(`${MDI}/css/materialdesignicons.min.css`, 'utf8');
const known = new Map(
  [...css.matchAll(/\.mdi-([\w-]+)::before\{content:"\\(\w+)"/g)].map(([, n, hex]) => [n, hex]),
);
const icons = {};
for (const name of Object.keys(JSON.parse(await readFile(`${OUT}/icons.json`, 'utf8'))).sort()) {
  if (!known.has(name)) throw new Error(`Material Design Icons has no "${name}".`);
  icons[name] = Number.parseInt(known.get(name), 16);
}
await cut(`${MDI}/fonts/materialdesignicons-webfont.ttf`, 'DiaryIcons', Object.values(icons));
await writeFile(`${OUT}/icons.json`, `${JSON.stringify(icons, null, 2)}\n`);
await copyFile(`${INTER}/LICENSE_FONT`, `${OUT}/Inter-LICENSE.txt`);
await copyFile(`${MDI}/LICENSE`, `${OUT}/DiaryIcons-LICENSE.txt`);
