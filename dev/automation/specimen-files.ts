import type { Page } from 'playwright-core';

export interface SpecimenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const SPECIMEN_PHOTO_WIDTH = 1250;

const SPECIMEN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${SPECIMEN_PHOTO_WIDTH}" height="880" font-family="monospace">
  <rect width="100%" height="100%" fill="#dfe7ee"/>
  <rect width="100%" height="130" fill="#b9cbdc"/>
  <rect x="70" y="190" width="320" height="410" rx="12" fill="#f5f7f9"/>
  <circle cx="230" cy="350" r="85" fill="#9fb2c4"/>
  <path d="M90 600a140 140 0 0 1 280 0z" fill="#9fb2c4"/>
  <path d="M470 240h480M470 340h640M470 440h380M470 540h540" stroke="#9fb2c4" stroke-width="26" stroke-linecap="round"/>
  <g fill="#2b3a48" font-size="52">
    <text x="70" y="85">SPECIMEN</text>
    <text x="70" y="730" textLength="1110">V&lt;UTOSPECIMEN${'&lt;'.repeat(21)}</text>
    <text x="70" y="805" textLength="1110">XX0002290${'&lt;'.repeat(25)}</text>
  </g>
</svg>`;

/** Draws a PNG that resembles the scan of a visa. */
export async function createSpecimenPhoto(page: Page): Promise<SpecimenFile> {
  // The callback is not async, because Babel would compile it to a helper that does not exist in the page.
  const dataUrl = await page.evaluate((svg) => {
    const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
    return image.decode().then(() => {
      const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL();
    });
  }, SPECIMEN_SVG);
  return { name: 'visa.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64') };
}

/** Returns a PDF of one page. `trailerEntries` is added to its trailer dictionary. */
export function createSpecimenPdf(trailerEntries = ''): SpecimenFile {
  const content = 'BT /F1 32 Tf 72 740 Td (SPECIMEN) Tj ET';
  const text = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>> endobj
4 0 obj <</Length ${content.length}>> stream
${content}
endstream endobj
5 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj
trailer <</Root 1 0 R${trailerEntries}>>
%%EOF`;
  return { name: 'e-visa.pdf', mimeType: 'application/pdf', buffer: Buffer.from(text) };
}
