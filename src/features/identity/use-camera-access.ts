import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** `refused` can be requested again. `blocked` can be changed only in the system settings. */
type CameraAccess = 'pending' | 'granted' | 'refused' | 'blocked';

function getCameraAccess(permission: PermissionResponse | null): CameraAccess {
  if (!permission) return 'pending';
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'refused' : 'blocked';
}

/** Requests the camera permission when the caller mounts. */
export function useCameraAccess(): { access: CameraAccess; requestAccess(): void } {
  const [permission, requestAccess, readPermission] = useCameraPermissions({ request: true });
  const access = getCameraAccess(permission);

  // The user may be returning from the system settings.
  useEffect(() => {
    if (access === 'pending' || access === 'granted') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [access, readPermission]);

  return { access, requestAccess };
}
