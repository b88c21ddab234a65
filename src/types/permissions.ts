export type Permission = 'camera' | 'microphone' | 'notifications';

export type PermissionAnswer = 'granted' | 'denied';

export interface Permissions {
  /** Never prompts. A permission that has not been asked for counts as denied. */
  check(permission: Permission): Promise<PermissionAnswer>;
  /** Prompts if the system still allows that. */
  request(permission: Permission): Promise<PermissionAnswer>;
  /** Missing in browsers, where a page cannot open its own settings. */
  openSettings?: () => Promise<void>;
}
