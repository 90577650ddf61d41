export type DevicePermission = 'camera' | 'photos' | 'microphone';

/** What a device adapter throws when the user or the system refuses a permission. */
export class PermissionDeniedError extends Error {
  override readonly name = 'PermissionDeniedError';
  readonly permission: DevicePermission;

  constructor(permission: DevicePermission) {
    super(`The ${permission} permission was denied`);
    this.permission = permission;
  }
}
