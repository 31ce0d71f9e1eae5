/**
 * An SVG portrait in millimetres, with the origin midway between the eyes. It has the shading
 * that the face networks need and no skin detail.
 */
export interface DrawingOptions {
  skinColor: string;
  hasGlasses: boolean;
  hasFringe: boolean;
  hasBeard: boolean;
  hasMask: boolean;
}

const HAIR_COLOR = '#21150f';
const FACE_OUTLINE =
  'M0 -76C42 -76 66 -52 68 -12C70 22 66 52 56 76C46 99 24 118 0 118C-24 118 -46 99 -56 76C-66 52 -70 22 -68 -12C-66 -52 -42 -76 0 -76Z';
const EYE_OUTLINE = 'M17.5 1.5C22 -6.5 38 -8.5 46 -0.5C40 6 26 6.5 17.5 1.5Z';

function mirrorShapes(shapes: string): string {
  return `${shapes}<g transform="scale(-1 1)">${shapes}</g>`;
}

function drawShadow(path: string, opacity: number, blur: 'soft' | 'medium' | 'wide'): string {
  return `<path d="${path}" fill="#1d0d06" opacity="${opacity}" filter="url(#${blur})"/>`;
}

function drawEye(): string {
  return `
    ${drawShadow('M13 0C18 -15 42 -16 50 -2C40 -6 24 -6 13 0Z', 0.34, 'medium')}
    <path d="${EYE_OUTLINE}" fill="#bdb2ac"/>
    <g clip-path="url(#eye)">
      <circle cx="31.5" cy="-0.8" r="6" fill="#24130a"/>
      <circle cx="31.5" cy="-0.8" r="5.1" fill="#553219"/>
      <circle cx="31.5" cy="-0.8" r="2.4" fill="#080504"/>
      <circle cx="33.2" cy="-2.6" r="0.9" fill="#fff"/>
    </g>
    <path d="M17 1.8C22 -7.5 38 -10 48.5 -1.6L46 0C38 -7.4 23 -5.6 17 1.8Z" fill="#140b07"/>
    <path d="M18 1.8C26 6.5 40 6 46 -0.3" fill="none" stroke="#2b160d" stroke-width="0.5" opacity="0.6"/>
    <path d="M18 -3.5C25 -11.5 39 -12 47 -5" fill="none" stroke="#2b160d" stroke-width="0.5" opacity="0.4"/>
    <path d="M12 -15C22 -20 42 -25 55 -13C42 -19.5 26 -15 13 -11Z" fill="${HAIR_COLOR}" opacity="0.9"/>`;
}

function drawNoseAndMouth(): string {
  const noseSide = `
    ${drawShadow('M9 -6C8 12 10 26 16 36L19 34C14 22 13 8 16 -6Z', 0.1, 'medium')}
    ${drawShadow('M14 33C20 38 20 46 13 47C17 44 17 39 14 33Z', 0.5, 'soft')}
    ${drawShadow('M4.5 45.5C7 42.5 11 42.5 12.5 45.5C10 46 7 46.5 4.5 45.5Z', 0.85, 'soft')}`;
  return `
    ${mirrorShapes(noseSide)}
    ${drawShadow('M-14 46Q0 48 14 46Q0 56 -14 46Z', 0.35, 'soft')}
    ${drawShadow('M-14 82Q0 85 14 82Q0 90 -14 82Z', 0.22, 'medium')}
    <path d="M-26 67C-16 65 -8 60 -4 61.5Q0 63.5 4 61.5C8 60 16 65 26 67Q0 74 -26 67Z" fill="#7d2229" opacity="0.62"/>
    <path d="M-26 67Q0 73 26 67C18 77 10 80.5 0 80.5C-10 80.5 -18 77 -26 67Z" fill="#9c343a" opacity="0.52"/>
    <path d="M-27 66.3Q-14 70.5 0 70.5Q14 70.5 27 66.3" fill="none" stroke="#30100d" stroke-width="0.9" stroke-linecap="round"/>`;
}

function drawCoverings(options: DrawingOptions): string {
  const glasses = mirrorShapes(`
    <path d="M0 -3Q5 -3 9 -1M56 -4L68 -6" fill="none" stroke="#15151a" stroke-width="2.5"/>
    <rect x="9" y="-13" width="47" height="32" rx="11" fill="none" stroke="#15151a" stroke-width="2.5"/>`);
  const fringe = `<path d="M-70 -14Q-76 -84 0 -84Q76 -84 70 -14Q0 -28 -70 -14Z" fill="${HAIR_COLOR}"/>`;
  const beard = `<path d="M-62 60Q-44 76 -30 78Q0 90 30 78Q44 76 62 60Q48 126 0 126Q-48 126 -62 60Z" fill="${HAIR_COLOR}" opacity="0.92" filter="url(#soft)"/>`;
  const mask = `<path d="M-66 22Q0 2 66 22Q62 112 0 120Q-62 112 -66 22Z" fill="#9cc4dc"/>`;
  return [
    options.hasBeard ? beard : '',
    options.hasFringe ? fringe : '',
    options.hasGlasses ? glasses : '',
    options.hasMask ? mask : '',
  ].join('');
}

/** The clip paths and filters that {@link drawFace} refers to. */
export const FACE_DEFINITIONS = `
  <clipPath id="eye"><path d="${EYE_OUTLINE}"/></clipPath>
  <clipPath id="face"><path d="${FACE_OUTLINE}"/></clipPath>
  ${Object.entries({ soft: 0.8, medium: 2.5, wide: 7 })
    .map(
      ([id, sigma]) =>
        `<filter id="${id}" color-interpolation-filters="sRGB" x="-50%" y="-80%" width="200%" height="260%"><feGaussianBlur stdDeviation="${sigma}"/></filter>`,
    )
    .join('')}`;

export function drawFace(options: DrawingOptions): string {
  const { skinColor } = options;
  return `
    <path d="M0 -104C62 -104 92 -62 92 0C92 60 104 110 88 150Q0 176 -88 150C-104 110 -92 60 -92 0C-92 -62 -62 -104 0 -104Z" fill="${HAIR_COLOR}"/>
    <path d="M-40 80V140Q-44 160 -90 172V260H90V172Q44 160 40 140V80Z" fill="${skinColor}"/>
    ${drawShadow('M-40 90H40V118Q0 150 -40 118Z', 0.4, 'medium')}
    <path d="M-66 164Q0 226 66 164Q160 180 172 240V600H-172V240Q-160 180 -66 164Z" fill="#f4efe8"/>
    ${mirrorShapes(`<ellipse cx="69" cy="16" rx="8" ry="22" fill="${skinColor}"/><ellipse cx="69" cy="16" rx="8" ry="22" fill="#1d0d06" opacity="0.25"/>`)}
    <path d="${FACE_OUTLINE}" fill="${skinColor}"/>
    <g clip-path="url(#face)">
      <path d="${FACE_OUTLINE}" fill="none" stroke="#1d0d06" stroke-width="13" opacity="0.4" filter="url(#wide)"/>
    </g>
    ${mirrorShapes(drawEye())}
    ${drawNoseAndMouth()}
    ${mirrorShapes(`<path d="M-1 -72C30 -72 58 -62 69 -8C82 -50 56 -92 -1 -90Z" fill="${HAIR_COLOR}"/>`)}
    ${drawCoverings(options)}`;
}
