import type { Schemas } from '@/api/types';

export const FACE_VIEW_BOX = { x: -2, y: -22, width: 204, height: 264 };

/** Reflects a path of the left half onto the right half. */
export const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 200 0)';

export const FACE_PATHS = {
  frame: 'M-2 80a102 102 0 0 1 204 0V218a24 24 0 0 1-24 24H22a24 24 0 0 1-24-24Z',
  neck: 'M69 170v34c0 8-4 13-11 17v21h84v-21c-7-4-11-9-11-17v-34Z',
  neckShadow: 'M69 170v26c8 13 19 19 31 19s23-6 31-19v-26Z',
  shirt: 'M63 216c8 13 21 19 37 19s29-6 37-19c16 9 44 10 56 26H7c12-16 40-17 56-26Z',
  head: 'M100 20C58 20 35 46 35 92c0 16 1 30 5 46 8 35 34 64 60 64s52-29 60-64c4-16 5-30 5-46 0-46-23-72-65-72Z',
  towelBack: 'M100 34c34 6 58 28 65 70 14-20 17-52 3-78C156 4 132-10 100-10Z',
  towelFront:
    'M35 104C21 84 18 52 32 26 44 4 68-11 102-11c12 0 24 3 33 8-4 18-17 32-35 37-34 6-58 28-65 70Z',
  towelFolds:
    'M29 72c10-30 36-46 62-54 12-4 22-11 28-21M38 32C50 16 70 6 94-1M126 24c22 6 38 22 45 46',
  nose: 'M86 137c-1 5 3 7 7 7 4 3 10 3 14 0 4 0 8-2 7-7',
  lips: 'M80 163c7-1 11-5 16-4l4 1 4-1c5-1 9 3 16 4-5 8-11 11-20 11s-15-3-20-11Z',
  mouth: 'M78 162c7 3 14 5 22 5s15-2 22-5',
  leftEar: 'M39 104c-10-7-14 1-12 11s7 20 16 20Z',
  leftBrow: 'M53 88c9-6 21-7 33-3l-1 4c-11-3-22-3-32-1Z',
  leftEye: 'M57 105c8 7 20 7 27 0',
};

/** Drawn as in a mirror: the person's left cheek is on the left. */
export const ZONE_PATHS: Record<Schemas['Zone'], string> = {
  forehead:
    'M100 46c16 0 32 9 39 20 3 6-1 9-7 9-11-1-21 0-32 0s-21-1-32 0c-6 0-10-3-7-9 7-11 23-20 39-20Z',
  nose: 'M100 101c4 0 5 3 6 9s2 12 4 18c2 7-4 9-10 9s-12-2-10-9c2-6 3-12 4-18s2-9 6-9Z',
  left_cheek: 'M55 128c8 0 20 1 22 10 2 8-2 20-9 22-9 2-17-10-20-21-2-7 1-11 7-11Z',
  right_cheek: 'M145 128c-8 0-20 1-22 10-2 8 2 20 9 22 9 2 17-10 20-21 2-7-1-11-7-11Z',
  chin: 'M100 180a10 9 0 1 0 0 18 10 9 0 1 0 0-18Z',
  under_eye:
    'M57 114c8 3 19 4 27 0 4 0 0 11-14 11s-17-11-13-11ZM143 114c-8 3-19 4-27 0-4 0 0 11 14 11s17-11 13-11Z',
};
