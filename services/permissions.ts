export type PermissionName = 'camera' | 'microphone' | 'notifications';

export interface Permissions {
  /** Shows the system prompt when it is still allowed. Resolves to whether `name` is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
