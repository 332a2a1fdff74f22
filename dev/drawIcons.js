import fs from 'node:fs';
import { launchChromium } from './stack/chromium.js';
import { ROOT } from './stack/ports.js';

// Draws every bitmap of the app's icon from mobile/assets/icon.svg.

const ANDROID = `${ROOT}mobile/android/app/src/main/res`;
const IOS = `${ROOT}mobile/ios/Tackline/Images.xcassets`;
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_ICONS = [
    ['iphone', [20, 29, 40, 60], [2, 3]],
    ['ipad', [20, 29, 40, 76], [1, 2]],
    ['ipad', [83.5], [2]],
    ['ios-marketing', [1024], [1]],
];

const svg = fs.readFileSync(`${ROOT}mobile/assets/icon.svg`, 'utf8');
const browser = await launchChromium();
const page = await browser.newPage();

// The App Store refuses an icon with an alpha channel, so only rounded ones have one.
const draw = async (path, size, radius = 0) => {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
        `<style>body{margin:0}svg{display:block;border-radius:${radius}%}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: radius > 0 });
};

const drawSet = async (folder, images, radius) => {
    const listed = [];
    for (const { pixels, ...image } of images) {
        await draw(`${IOS}/${folder}/${pixels}.png`, pixels, radius);
        listed.push({ ...image, filename: `${pixels}.png` });
    }
    fs.writeFileSync(
        `${IOS}/${folder}/Contents.json`,
        JSON.stringify({ images: listed, info: { author: 'xcode', version: 1 } }, null, 2),
    );
};

for (const [density, size] of Object.entries(DENSITIES)) {
    await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, size, 22);
    await draw(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, size, 50);
}
await drawSet(
    'AppIcon.appiconset',
    IOS_ICONS.flatMap(([idiom, sizes, scales]) =>
        sizes.flatMap(size =>
            scales.map(scale => ({
                idiom,
                size: `${size}x${size}`,
                scale: `${scale}x`,
                pixels: size * scale,
            })),
        ),
    ),
);
await drawSet(
    'LaunchMark.imageset',
    [1, 2, 3].map(scale => ({ idiom: 'universal', scale: `${scale}x`, pixels: 96 * scale })),
    25,
);
await browser.close();
