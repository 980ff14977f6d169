// Makes the launcher icons, the launch screens' mark and the in-app logo from assets/mark.svg.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/theme/colors';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Himma/Images.xcassets';

const path = / d="([^"]+)"/.exec(await readFile('assets/mark.svg', 'utf8'))![1];

async function save(file: string, content: string | Buffer | object) {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(
    file,
    typeof content === 'string' || content instanceof Buffer
      ? content
      : `${JSON.stringify(content, null, 2)}\n`,
  );
}

/** The white mark, which is 100 units wide, with a margin and whatever lies under it. */
function draw(pixels: number, margin: number, ground = '') {
  const side = 100 + 2 * margin;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">${ground}
    <path transform="translate(${margin} ${margin})" fill="#fff" fill-rule="evenodd" d="${path}"/></svg>`),
  ).png();
}

const tile = (corner: number) =>
  `<rect width="100%" height="100%" rx="${corner}" fill="${colors.brand}"/>`;
const catalogue = (image: object) => ({
  images: [{ idiom: 'universal', ...image }],
  info: { author: 'xcode', version: 1 },
});

await save('assets/mark.json', { path });

for (const [density, pixels] of Object.entries({
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
})) {
  await save(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    await draw(pixels, 26, tile(36)).toBuffer(),
  );
}
// An adaptive icon's mask may cut anything outside its middle 61%.
await save(
  `${ANDROID}/drawable/mark.xml`,
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="230" android:viewportHeight="230">
    <group android:translateX="65" android:translateY="63">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${path}" />
    </group>
</vector>
`,
);

await save(
  `${IOS}/AppIcon.appiconset/icon.png`,
  await draw(1024, 26, tile(0)).removeAlpha().toBuffer(),
);
await save(
  `${IOS}/AppIcon.appiconset/Contents.json`,
  catalogue({ filename: 'icon.png', platform: 'ios', size: '1024x1024' }),
);
await save(`${IOS}/Mark.imageset/mark.png`, await draw(360, 0).toBuffer());
await save(
  `${IOS}/Mark.imageset/Contents.json`,
  catalogue({ filename: 'mark.png', scale: '3x' }),
);
