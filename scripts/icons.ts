import {mkdir, readFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';

const root = join(import.meta.dirname, '..');
const mark = await readFile(join(root, 'assets/mark.svg'), 'utf8');

/** The mark, restyled, with a margin around it in units of its 108-unit grid. */
const variant = (margin: number, css = '') =>
  mark
    .replace('0 0 108 108', `${-margin} ${-margin} ${108 + 2 * margin} ${108 + 2 * margin}`)
    .replace('</svg>', `<style>${css}</style></svg>`);

const fullBleed = mark.replace(/ rx="\d+"/, '');
// Launchers crop an adaptive icon to any shape, and keep only its middle.
const adaptiveForeground = variant(32, '#tile {display: none}');
// The status bar draws only the shape of a notification's icon.
const silhouette = variant(-10, '#tile {display: none} #sound {stroke: #fff}');
// Android's launch screen draws a 288-point picture, of which the mark takes 96.
const launchMark = variant(108);

async function draw(svg: string, size: number, path: string) {
  const image = sharp(Buffer.from(svg), {density: 1000}).resize(size, size);
  await mkdir(dirname(join(root, path)), {recursive: true});
  // The App Store refuses an icon that has an alpha channel.
  await (svg === fullBleed ? image.removeAlpha() : image).png().toFile(join(root, path));
}

const IOS = 'ios/Hayamimi/Images.xcassets';
await draw(fullBleed, 1024, `${IOS}/AppIcon.appiconset/icon.png`);
for (const [suffix, scale] of Object.entries({'': 1, '@2x': 2, '@3x': 3})) {
  await draw(mark, 96 * scale, `assets/mark${suffix}.png`);
  await draw(mark, 96 * scale, `${IOS}/LaunchMark.imageset/mark${suffix}.png`);
}

const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
for (const [name, scale] of Object.entries(DENSITIES)) {
  await draw(variant(6), 48 * scale, `${ANDROID}/mipmap-${name}/ic_launcher.png`);
  await draw(adaptiveForeground, 108 * scale, `${ANDROID}/mipmap-${name}/ic_foreground.png`);
  await draw(silhouette, 24 * scale, `${ANDROID}/drawable-${name}/ic_notification.png`);
  await draw(launchMark, 288 * scale, `${ANDROID}/drawable-${name}/launch_mark.png`);
}
