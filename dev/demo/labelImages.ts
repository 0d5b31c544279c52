import sharp from 'sharp';
import { formatDate } from '../../domain/frenchFormat';

function drawBarcode(text: string): string {
  return [...text.padEnd(40, text).slice(0, 40)]
    .map(
      (character, index) =>
        `<rect x="${200 + index * 15}" y="810" width="${3 + (character.charCodeAt(0) % 4) * 3}" height="150"/>`,
    )
    .join('');
}

/** Returns a 4:3 JPEG of a label that shows title and up to three lines. */
export function drawLabelJpeg(title: string, lines: string[] = [], width = 1600): Promise<Buffer> {
  const hue = (title.length * 47) % 360;
  const titleFontSize = Math.min(88, 2000 / title.length);
  const texts = lines.map(
    (line, index) => `<text x="200" y="${510 + index * 100}" font-size="54">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 1600 1200" font-family="sans-serif">
    <rect width="1600" height="1200" fill="#aab0b3"/>
    <g transform="rotate(-2 800 600)" fill="#222">
      <rect x="130" y="170" width="1340" height="860" rx="36" fill="#fdfcf8"/>
      <path d="M130 400V206a36 36 0 0 1 36-36h1268a36 36 0 0 1 36 36v194Z" fill="hsl(${hue}, 45%, 32%)"/>
      <text x="200" y="320" font-size="${titleFontSize}" font-weight="bold" fill="#fff">${title}</text>
      ${texts.join('')}
      ${drawBarcode(title)}
      <ellipse cx="1200" cy="860" rx="190" ry="110" fill="none" stroke="#222" stroke-width="6"/>
      <g text-anchor="middle" font-size="44"><text x="1200" y="820">FR</text><text x="1200" y="876">00.000.000</text><text x="1200" y="932">UE</text></g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}

export function drawLabelImage({
  product,
  lot,
  producedOn,
  useBy,
}: Record<string, unknown>): Promise<Buffer> {
  return drawLabelJpeg(String(product), [
    `Conditionné le ${formatDate(String(producedOn))}`,
    `À consommer jusqu’au ${formatDate(String(useBy))}`,
    lot ? `Lot ${lot}` : '',
  ]);
}
