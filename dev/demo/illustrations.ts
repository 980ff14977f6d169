import sharp from 'sharp';

const palettes = [
  {
    sky: '#FDEBD3',
    sun: '#FBBF77',
    far: '#F0C9A0',
    ground: '#E0AE80',
    main: '#0F766E',
    accent: '#E4572E',
  },
  {
    sky: '#DDEBFA',
    sun: '#FFFFFF',
    far: '#B8D0EC',
    ground: '#93B4DA',
    main: '#3730A3',
    accent: '#F59E0B',
  },
  {
    sky: '#E2F3E7',
    sun: '#FDE68A',
    far: '#B9DFC5',
    ground: '#8FC7A3',
    main: '#9A3412',
    accent: '#F97316',
  },
  {
    sky: '#F6E3EE',
    sun: '#FFF4D6',
    far: '#E5C1D8',
    ground: '#CFA0C0',
    main: '#1E3A5F',
    accent: '#E11D48',
  },
  {
    sky: '#E9E6FD',
    sun: '#FDE7B0',
    far: '#CFC9F7',
    ground: '#B0A7EE',
    main: '#155E75',
    accent: '#F43F5E',
  },
];
type Palette = (typeof palettes)[number];

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  round = 8,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const dot = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width = 8) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const at = (x: number, y: number, scale: number, ...parts: string[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;

const heart = (fill: string) =>
  shape(
    'M0-14C-14-42-54-26-42 6C-34 24-12 38 0 46C12 38 34 24 42 6C54-26 14-42 0-14Z',
    fill,
  );
const child = (coat: string) =>
  dot(0, -168, 36, '#3B2A24') +
  dot(0, -158, 31, '#E9B98E') +
  shape('M-52 0C-52-90-34-120 0-120S52-90 52 0Z', coat);
const tent = (cloth: string, door: string) =>
  shape('M0-190L150 0H-150Z', cloth) +
  shape('M0-130L48 0H-48Z', door) +
  line('M0-190V-216', door, 6);
const palm = (color: string) =>
  line('M0 0Q8-80 0-160', color, 12) +
  [-160, -120, -75, -30, 10]
    .map(
      turn =>
        `<path d="M0 0Q44-26 88 8Q44 0 0 0Z" fill="${color}" transform="translate(0 -160) rotate(${turn}) scale(1 ${turn < -90 ? -1 : 1})"/>`,
    )
    .join('');

/** Each category's picture, standing on the point 0,0. */
const subjects: Record<string, (palette: Palette) => string[]> = {
  medical: ({ main, accent }) => [
    line('M-50-186V-222H50V-186', main, 16),
    box(-150, -190, 300, 190, '#FFF', 26),
    box(-150, -36, 300, 36, main, 14),
    at(0, -122, 1.35, heart(accent)),
    line('M-120-112H-34L-16-142L8-84L26-112H120', main, 7),
  ],
  orphans: ({ main, accent }) => [
    at(-112, 0, 0.8, child(accent)),
    at(0, 0, 1.1, child(main)),
    at(108, 0, 0.68, child('#FFF')),
    at(112, -196, 0.6, heart(accent)),
  ],
  food: ({ main, accent }) => [
    box(-112, -210, 84, 130, '#FFF', 18),
    dot(-70, -160, 18, '#EAB308'),
    box(60, -200, 50, 110, '#FACC15', 14),
    box(74, -228, 22, 34, main),
    dot(-4, -134, 42, accent),
    dot(42, -124, 32, '#65A30D'),
    shape('M-160-116H160L126 0H-126Z', main),
    line('M-132-78H132M-120-40H120', '#FFFFFF55', 6),
  ],
  housing: ({ main, accent }) => [
    box(60, -236, 56, 50, accent),
    box(-160, -180, 320, 180, '#FFF', 4),
    box(-176, -196, 352, 26, main),
    shape('M-34 0V-90A34 34 0 0 1 34-90V0Z', main),
    box(-126, -128, 58, 58, accent),
    box(68, -128, 58, 58, accent),
    line('M-97-128V-70M97-128V-70M-126-99H-68M68-99H126', '#FFF', 4),
  ],
  education: ({ main, accent }) => [
    box(-150, -40, 300, 40, main),
    box(-128, -78, 268, 36, accent),
    shape(
      'M0-84Q-70-110-140-92V-216Q-70-236 0-206Q70-236 140-216V-92Q70-110 0-84Z',
      '#FFF',
    ),
    line(
      'M0-204V-88M-112-188Q-70-198-28-184M-112-156Q-70-166-28-152M28-184Q70-198 112-188M28-152Q70-166 112-156',
      main,
      5,
    ),
  ],
  displaced: ({ main, accent }) => [
    at(-140, -6, 0.62, tent(accent, main)),
    at(150, -6, 0.55, tent(main, accent)),
    tent('#FFF', main),
  ],
  emergency: ({ main, accent }) => [
    box(-180, -196, 240, 166, '#FFF', 16),
    shape('M66-150H132L180-92V-30H66Z', main),
    shape('M84-134H124L154-96H84Z', '#FFF'),
    at(-60, -122, 1, heart(accent)),
    ...[-110, 112].map(
      x => dot(x, -28, 30, '#1F2937') + dot(x, -28, 12, '#FFF'),
    ),
  ],
  other: ({ main, accent }) => [
    box(-116, -130, 232, 130, '#FFF'),
    box(-132, -164, 264, 42, main),
    box(-18, -164, 36, 164, accent, 0),
    at(0, -208, 0.95, heart(accent)),
  ],
};

/** A drawn stand-in for a case's photo. Each number gives other colours and surroundings. */
export function illustration(category: string, number: number) {
  const palette = palettes[number % palettes.length];
  const { sky, sun, far, ground } = palette;
  const horizon =
    number % 2
      ? shape(
          'M0 470V350L130 240L260 360L420 280L600 370L770 220L960 360V470Z',
          far,
        )
      : [0, 110, 200, 640, 750, 860]
          .map((x, place) =>
            box(x, 300 + ((place * 37) % 80), 104, 200, far, 4),
          )
          .join('') + dot(692, 334, 44, far);
  const scene = [
    box(0, 0, 960, 600, sky, 0),
    dot(number % 3 ? 730 : 240, 170, 62, sun),
    horizon,
    shape('M0 440Q480 400 960 440V600H0Z', ground),
    at(110, 446, 1.05, palm(ground)),
    at(860, 446, 0.85, palm(ground)),
    '<ellipse cx="480" cy="462" rx="260" ry="18" fill="#0000001A"/>',
    at(480, 462, 1.3, ...subjects[category](palette)),
  ];
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="600">${scene.join('')}</svg>`,
    ),
  )
    .png()
    .toBuffer();
}
