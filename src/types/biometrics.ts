export type Biometrics = object;
export type ScreenPrivacy = object;
