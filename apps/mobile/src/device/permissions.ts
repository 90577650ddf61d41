/** Asks for the permissions that the recorder and the image picker do not check themselves. */
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS, type Permission } from 'react-native-permissions';
import { PermissionDeniedError } from '@halaqa/client';

/** On Android the system's camera app takes the photo, which needs no permission. */
const SYSTEM_PERMISSIONS: { camera?: Permission; microphone: Permission } =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export async function requirePermission(permission: 'camera' | 'microphone'): Promise<void> {
  const systemPermission = SYSTEM_PERMISSIONS[permission];
  if (systemPermission && (await request(systemPermission)) !== RESULTS.GRANTED) {
    throw new PermissionDeniedError(permission);
  }
}
