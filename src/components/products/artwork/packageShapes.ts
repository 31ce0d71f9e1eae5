/** A package in a 100 by 100 box, standing on y = 93 and centred on x = 50. */
export interface PackageShape {
  body: string;
  /** The cap, lid or pump. */
  closure: string;
  /** A collar or a seal, between the body and the closure. */
  trim: string;
  /** The area that can hold text. */
  label: { top: number; bottom: number; width: number };
  footWidth: number;
}

/** A centred rectangle with one radius for its top corners and one for its bottom corners. */
function drawBlock(width: number, top: number, bottom: number, topRadius = 0, bottomRadius = 0) {
  const [left, right] = [50 - width / 2, 50 + width / 2];
  return (
    `M${left} ${top + topRadius}Q${left} ${top} ${left + topRadius} ${top}` +
    `H${right - topRadius}Q${right} ${top} ${right} ${top + topRadius}` +
    `V${bottom - bottomRadius}Q${right} ${bottom} ${right - bottomRadius} ${bottom}` +
    `H${left + bottomRadius}Q${left} ${bottom} ${left} ${bottom - bottomRadius}Z`
  );
}

export const PACKAGE_SHAPES = {
  dropper: {
    body: drawBlock(40, 35, 93, 12, 5),
    closure: drawBlock(10, 6, 24, 5.5),
    trim: drawBlock(18, 23, 35.5, 2),
    label: { top: 47, bottom: 87, width: 33 },
    footWidth: 40,
  },
  airless: {
    body: drawBlock(33, 29, 93, 1, 3),
    closure: drawBlock(22, 9, 24, 4) + 'M39 13h-3.5v3.4H39Z',
    trim: drawBlock(33, 23, 29.5, 2),
    label: { top: 37, bottom: 85, width: 28 },
    footWidth: 33,
  },
  pump: {
    body: drawBlock(41, 27, 93, 11, 5),
    closure: 'M43 8q0-2 2-2h13l9 1.4q1.5.3 1.5 2.6H56v2h-3.6v8h-4.8v-8H43Z',
    trim: drawBlock(16, 19, 27.5, 2),
    label: { top: 40, bottom: 85, width: 34 },
    footWidth: 41,
  },
  foamer: {
    body: drawBlock(37, 35, 93, 4, 8),
    closure: 'M41 12q0-5 5-5h9l9 2v4l-5 .6V18h-4v8H45v-8h-4Z',
    trim: drawBlock(30, 24, 35.5, 6),
    label: { top: 43, bottom: 85, width: 31 },
    footWidth: 35,
  },
  bottle: {
    body: 'M42 24h16q0 3 5 5t5 9v51q0 4-4 4H36q-4 0-4-4V38q0-7 5-9t5-5Z',
    closure: drawBlock(19, 6, 22, 2.5),
    trim: drawBlock(19, 21.5, 24.5),
    label: { top: 41, bottom: 86, width: 30 },
    footWidth: 36,
  },
  flask: {
    body: drawBlock(46, 33, 93, 6, 10),
    closure: drawBlock(23, 13, 31, 4),
    trim: drawBlock(23, 30.5, 33.5),
    label: { top: 41, bottom: 85, width: 37 },
    footWidth: 42,
  },
  tube: {
    body: 'M27.5 11h45q-1 36-7.5 64.5q-.6 2.5-3 2.5H38q-2.4 0-3-2.5Q28.5 47 27.5 11Z',
    closure: drawBlock(28, 78, 93, 1, 3),
    trim: drawBlock(45.5, 7, 11.5, 1),
    label: { top: 19, bottom: 64, width: 31 },
    footWidth: 28,
  },
  nozzle: {
    body: 'M32.5 10h35q-1 32-6.5 56l-4 5H43l-4-5q-5.5-24-6.5-56Z',
    closure: 'M42.5 70.5h15L56 91q-.2 2-2 2h-8q-1.8 0-2-2Z',
    trim: drawBlock(35.5, 6, 10.5, 1),
    label: { top: 16, bottom: 55, width: 25 },
    footWidth: 20,
  },
  jar: {
    body: drawBlock(64, 51, 93, 3, 10),
    closure: drawBlock(64, 33, 48.5, 4, 1),
    trim: drawBlock(58, 48, 51.5),
    label: { top: 55, bottom: 88, width: 46 },
    footWidth: 58,
  },
  stick: {
    body: drawBlock(40, 22, 78, 12),
    closure: drawBlock(40, 81, 93, 0, 4),
    trim: drawBlock(37, 77.5, 81.5),
    label: { top: 33, bottom: 73, width: 33 },
    footWidth: 40,
  },
} satisfies Record<string, PackageShape>;

export type PackageShapeName = keyof typeof PACKAGE_SHAPES;
