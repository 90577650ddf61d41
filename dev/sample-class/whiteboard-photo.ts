/** Draws a whiteboard with a histogram and a bell curve. It has no text, so it needs no font. */
import sharp from 'sharp';

const BAR_HEIGHTS = [36, 92, 190, 300, 352, 290, 176, 84, 30];
const BAR_WIDTH = 76;
const AXIS_X = 130;
const AXIS_Y = 480;

export function drawWhiteboardPhoto(): Promise<Buffer> {
  const bars = BAR_HEIGHTS.map((height, index) => {
    const x = AXIS_X + 20 + index * BAR_WIDTH;
    return `<rect x="${x}" y="${AXIS_Y - height}" width="${BAR_WIDTH - 10}" height="${height}" rx="4"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="620">
    <rect width="960" height="620" fill="#CFC6B8"/>
    <g transform="rotate(-1 480 310)" stroke-linecap="round" stroke-linejoin="round">
      <rect x="40" y="36" width="880" height="530" rx="12" fill="#F8F9F7" stroke="#9AA1AA" stroke-width="12"/>
      <g fill="#D6E3F7" stroke="#2456B3" stroke-width="5">${bars.join('')}</g>
      <g fill="none" stroke-width="7">
        <path d="M${AXIS_X} 96V${AXIS_Y}H860" stroke="#23263A"/>
        <path d="M150 466C340 456 370 108 486 108S630 456 830 468" stroke="#C2364B"/>
        <path d="M486 84V504" stroke="#17693A" stroke-dasharray="6 18"/>
      </g>
      <rect x="640" y="546" width="96" height="16" rx="8" fill="#C2364B"/>
      <rect x="752" y="546" width="96" height="16" rx="8" fill="#2456B3"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
