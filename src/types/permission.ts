/** `undetermined`: the OS can show its prompt. `denied`: only the system settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';
