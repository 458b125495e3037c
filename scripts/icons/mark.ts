export interface MarkStyle {
  color: string;
  /** Diameter of the mark as a fraction of the image width. */
  scale: number;
  background?: string;
  /** As a fraction of the image width. */
  cornerRadius?: number;
  /** The graduations are illegible below about 64 px. */
  isSmall?: boolean;
}

/** The map symbol of a control station, in a circle of radius 100 about the origin. */
const STATION = `
  <path d="M0 -58 L50.23 29 L-50.23 29 Z" fill="none" stroke-width="11" stroke-linejoin="round"/>
  <circle r="10.5" stroke="none"/>`;

/** The horizontal circle of a theodolite, graduated every 15°. */
function drawGraduations(): string {
  return Array.from({ length: 24 }, (_, index) => {
    const isCardinal = index % 6 === 0;
    return `<path d="M0 -96 V${isCardinal ? -78 : -86}" transform="rotate(${index * 15})"
      stroke-width="${isCardinal ? 8 : 4.5}" stroke-linecap="round" opacity="${isCardinal ? 1 : 0.62}"/>`;
  }).join('');
}

export function drawMark({
  color,
  scale,
  background,
  cornerRadius = 0,
  isSmall,
}: MarkStyle): string {
  const figure = isSmall
    ? `<g transform="translate(0 22) scale(1.65)">${STATION}</g>`
    : drawGraduations() + STATION;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200" style="display: block">
    <rect x="-100" y="-100" width="200" height="200" rx="${cornerRadius * 200}" fill="${background ?? 'none'}"/>
    <g transform="scale(${scale})" fill="${color}" stroke="${color}">${figure}</g>
  </svg>`;
}
