import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionAnswer, Permissions } from '../types/permissions';

const devices =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

const answerTo = (status: PermissionStatus): PermissionAnswer =>
  status === 'granted' || status === 'limited' ? 'granted' : 'denied';

export const permissions: Permissions = {
  check: async (permission) =>
    answerTo(
      permission === 'notifications'
        ? (await checkNotifications()).status
        : await check(devices[permission]),
    ),
  request: async (permission) =>
    answerTo(
      permission === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(devices[permission]),
    ),
  openSettings: () => openSettings('application'),
};
