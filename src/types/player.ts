export type MediaPlayer = object;
export type OrientationLock = object;
