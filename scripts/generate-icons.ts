import { readFileSync } from 'node:fs';

import { launchChromium } from '../dev/automation/launch-chromium';
import { COLORS_BY_SCHEME } from '../src/shared/theme/colors';

const { light, dark } = COLORS_BY_SCHEME;

interface IconDefinition {
  name: string;
  size: number;
  color: string;
  background?: string;
  /** The stamp's diameter as a fraction of the image. An adaptive icon must stay within the central 61%. */
  scale: number;
  hasCaptions?: boolean;
}

const ICONS: IconDefinition[] = [
  { name: 'icon', size: 1024, color: light.onPrimary, background: light.primary, scale: 0.78 },
  { name: 'adaptive-icon', size: 1024, color: light.onPrimary, scale: 0.54 },
  { name: 'monochrome-icon', size: 1024, color: '#FFFFFF', scale: 0.54 },
  { name: 'notification-icon', size: 96, color: '#FFFFFF', scale: 0.92 },
  { name: 'splash-light', size: 1024, color: light.primary, scale: 0.8, hasCaptions: true },
  { name: 'splash-dark', size: 1024, color: dark.primary, scale: 0.8, hasCaptions: true },
];

function buildFontFace(family: string, modulePath: string): string {
  const base64 = readFileSync(require.resolve(`@expo-google-fonts/${modulePath}`)).toString('base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
}

function buildStampSvg({ size, color, scale, hasCaptions }: IconDefinition): string {
  const isSmall = size < 200;
  const dots = `<circle r="41" fill="none" stroke="${color}" stroke-width="1.7" stroke-linecap="round" pathLength="60" stroke-dasharray="0 1"/>`;
  const lettering = hasCaptions
    ? `<text y="-20" font-family="Mono" font-size="11" letter-spacing="1">DAY</text>
       <text y="12.5" font-family="Serif" font-size="38">D</text>
       <text y="28" font-family="Mono" font-size="11" letter-spacing="1">MARK</text>`
    : `<text x="1" y="22" font-family="Serif" font-size="66" stroke="${color}" stroke-width="${isSmall ? 3 : 0.8}">D</text>`;
  return `<svg width="${size * scale}" height="${size * scale}" viewBox="-50 -50 100 100">
    <circle r="${isSmall ? 46 : 48}" fill="none" stroke="${color}" stroke-width="${isSmall ? 7 : 3}"/>
    ${isSmall ? '' : dots}
    <g transform="rotate(-9)" fill="${color}" text-anchor="middle">${lettering}</g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const fontFaces = [
    buildFontFace('Serif', 'newsreader/500Medium/Newsreader_500Medium.ttf'),
    buildFontFace('Mono', 'ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf'),
  ];
  const browser = await launchChromium();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    const bodyStyle = `margin: 0; height: 100vh; display: grid; place-items: center; background: ${icon.background ?? 'none'}`;
    await page.setContent(
      `<style>${fontFaces.join('')}</style><body style="${bodyStyle}">${buildStampSvg(icon)}</body>`,
    );
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void generateIcons();
