import {memoize, once} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {z} from 'zod';
import {PRODUCTS, UNKNOWN_PRODUCT, type Product} from './products';

const SIZE = 640;
const ICON_SIZE = 32;
const ICONS = [...PRODUCTS, UNKNOWN_PRODUCT].map(({picture}) => picture);

/** A wall and a table, as in a seller's home. */
const BACKDROPS = [
  ['#EDE3D2', '#D9B98F'],
  ['#D3E1EC', '#C3CED6'],
  ['#E6DACF', '#A9825E'],
  ['#D5E5D7', '#CFC6A5'],
  ['#F1DAD4', '#DDBFAD'],
  ['#E4E4E1', '#CBCBC6'],
];

const VIEWS = [
  {scale: 15, tilt: 0},
  {scale: 13, tilt: -12},
  {scale: 21, tilt: 6},
];

export const BACKDROP_COUNT = BACKDROPS.length;

export const photosOf = ({picture}: Product, backdrop: number): string[] =>
  VIEWS.map((_, view) => `/pictures/${picture}/${backdrop}/${view}.jpg`);

/** The icon set is slow to parse, so it is read on first use, and only our icons are kept. */
export const loadIcons = once(async () => {
  const file = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
  const {icons} = JSON.parse(await readFile(file, 'utf8')) as {
    icons: Record<string, {body: string}>;
  };
  return new Map(ICONS.map(name => [name, icons[name]?.body]));
});

const shotSchema = z.object({
  icon: z.enum(ICONS),
  backdrop: z.coerce.number().int().min(0).lt(BACKDROPS.length),
  view: z.coerce.number().int().min(0).lt(VIEWS.length),
});

async function draw({icon, backdrop, view}: z.infer<typeof shotSchema>) {
  const [wall, table] = BACKDROPS[backdrop]!;
  const {scale, tilt} = VIEWS[view]!;
  const middle = SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <radialGradient id="light" cx="35%" cy="25%" r="90%">
      <stop stop-color="#fff" stop-opacity=".55"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="shadow"><stop stop-opacity=".35"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="${wall}"/>
    <rect y="62%" width="100%" height="38%" fill="${table}"/>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <ellipse cx="${middle}" cy="${middle + scale * 14}" rx="${scale * 18}" ry="${scale * 3}" fill="url(#shadow)"/>
    <g transform="translate(${middle} ${middle}) rotate(${tilt}) scale(${scale}) translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})">
      ${(await loadIcons()).get(icon)}
    </g></svg>`;
  const {default: sharp} = await import('sharp');
  return sharp(Buffer.from(svg)).jpeg({quality: 85}).toBuffer();
}

const drawOnce = memoize(draw, {getCacheKey: shot => Object.values(shot).join()});

export async function pictureRoutes(app: FastifyInstance): Promise<void> {
  app.get('/pictures/:icon/:backdrop/:view.jpg', async (request, reply) => {
    const picture = await drawOnce(shotSchema.parse(request.params));
    return reply.type('image/jpeg').header('cache-control', 'max-age=86400').send(picture);
  });
}
