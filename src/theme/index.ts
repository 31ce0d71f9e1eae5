export * from './avatarColors';
export * from './chartColors';
export * from './colors';
export * from './faceColors';
export * from './layout';
export * from './packageColors';
export * from './periodColors';
export * from './typography';
