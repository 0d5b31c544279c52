import sharp from 'sharp';
import { formatDate } from '../../domain/frenchFormat';
import type { SeedOperation } from '../ApiClient';

function drawBarcode(text: string): string {
  return [...text.repeat(4)]
    .map(
      (character, index) =>
        `<rect x="${200 + index * 15}" y="810" width="${3 + (character.charCodeAt(0) % 4) * 3}" height="150"/>`,
    )
    .join('');
}

export function drawLabelImage({
  product,
  lot,
  producedOn,
  useBy,
}: SeedOperation['payload']): Promise<Buffer> {
  const hue = (String(product).length * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" font-family="sans-serif">
    <rect width="1600" height="1200" fill="#aab0b3"/>
    <g transform="rotate(-2 800 600)" fill="#222">
      <rect x="130" y="170" width="1340" height="860" rx="36" fill="#fdfcf8"/>
      <path d="M130 400V206a36 36 0 0 1 36-36h1268a36 36 0 0 1 36 36v194Z" fill="hsl(${hue}, 45%, 32%)"/>
      <text x="200" y="320" font-size="88" font-weight="bold" fill="#fff">${product}</text>
      <text x="200" y="510" font-size="54">Conditionné le ${formatDate(String(producedOn))}</text>
      <text x="200" y="610" font-size="54" font-weight="bold">À consommer jusqu’au ${formatDate(String(useBy))}</text>
      <text x="200" y="710" font-size="54">Lot ${lot}</text>
      ${drawBarcode(String(lot))}
      <ellipse cx="1200" cy="860" rx="190" ry="110" fill="none" stroke="#222" stroke-width="6"/>
      <g text-anchor="middle" font-size="44"><text x="1200" y="820">FR</text><text x="1200" y="876">00.000.000</text><text x="1200" y="932">UE</text></g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}
