export interface PackagePalette {
  background: string;
  body: string;
  cap: string;
}

const PACKAGE_PALETTES = [
  { background: '#F0ECFA', body: '#D4C9F0', cap: '#5D4AA0' },
  { background: '#FDF5DF', body: '#F7DC9A', cap: '#A6761B' },
  { background: '#E4F4EE', body: '#B9E2D1', cap: '#1E7357' },
  { background: '#FCEBE6', body: '#F6CBBB', cap: '#B5563A' },
  { background: '#E7F0FD', body: '#BFD8FA', cap: '#2A62B8' },
  { background: '#FCEAF1', body: '#F5C6D8', cap: '#A83F69' },
  { background: '#E3F4F7', body: '#B4E0E8', cap: '#1C6F80' },
] as const satisfies PackagePalette[];

/** Chosen by a hash of `brand`, so that its products share one palette. */
export function getPackagePalette(brand: string): PackagePalette {
  const hash = [...brand].reduce(
    (sum, character) => (sum * 37 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return PACKAGE_PALETTES[hash % PACKAGE_PALETTES.length] ?? PACKAGE_PALETTES[0];
}
