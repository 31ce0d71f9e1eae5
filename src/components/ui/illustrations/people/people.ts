import { getFacePalette, hairColors, illustrationColors as palette } from '@/theme';
import { HAIRSTYLES } from './hairstyles';
import type { Person } from './Portrait';

export const PEOPLE = {
  womanWithAfro: {
    colors: getFacePalette(5),
    face: { shape: 'oval', smile: 'open', noseWidth: 1.22 },
    hairstyle: HAIRSTYLES.afro,
    hair: hairColors.black,
    outfit: { cut: 'blouse', color: palette.blue, trim: palette.cream },
    hasEarrings: true,
  },
  womanWithCurls: {
    colors: getFacePalette(3),
    face: { shape: 'oval', smile: 'open', hasFreckles: true },
    hairstyle: HAIRSTYLES.longCurls,
    hair: hairColors.brown,
    outfit: { cut: 'blouse', color: palette.clay, trim: palette.cream },
  },
  womanWithStraightHair: {
    colors: getFacePalette(4),
    face: { shape: 'round', smile: 'closed' },
    hairstyle: HAIRSTYLES.straight,
    hair: hairColors.black,
    outfit: { cut: 'tee', color: palette.yellow, trim: palette.yellowDark },
  },
  womanWithGreyHair: {
    colors: getFacePalette(2),
    face: { shape: 'round', smile: 'open', hasGlasses: true, hasAgeLines: true },
    hairstyle: HAIRSTYLES.bob,
    hair: hairColors.grey,
    outfit: { cut: 'shirt', color: palette.clay, trim: palette.claySoft },
  },
  doctor: {
    colors: getFacePalette(6),
    face: { shape: 'oval', smile: 'closed', noseWidth: 1.15 },
    hairstyle: HAIRSTYLES.braids,
    hair: hairColors.black,
    outfit: { cut: 'labCoat', color: palette.white, trim: palette.blue },
  },
  manWithBeard: {
    colors: getFacePalette(5),
    face: { shape: 'angular', smile: 'open', noseWidth: 1.2, hasBeard: true },
    hairstyle: HAIRSTYLES.cropped,
    hair: hairColors.black,
    outfit: { cut: 'shirt', color: palette.leaf, trim: palette.leafSoft },
  },
  manWithCurls: {
    colors: getFacePalette(4),
    face: { shape: 'angular', smile: 'open', noseWidth: 1.1 },
    hairstyle: HAIRSTYLES.shortCurls,
    hair: hairColors.brown,
    outfit: { cut: 'tee', color: palette.yellow, trim: palette.yellowDark },
  },
  manWithRedHair: {
    colors: getFacePalette(1),
    face: { shape: 'angular', smile: 'closed', hasFreckles: true },
    hairstyle: HAIRSTYLES.sidePart,
    hair: hairColors.auburn,
    outfit: { cut: 'tee', color: palette.blue, trim: palette.blueDark },
  },
  teenager: {
    colors: getFacePalette(4),
    face: { shape: 'round', smile: 'open', noseWidth: 1.1 },
    hairstyle: HAIRSTYLES.puffs,
    hair: hairColors.black,
    outfit: { cut: 'tee', color: palette.clay, trim: palette.clayDark },
  },
} satisfies Record<string, Person>;
