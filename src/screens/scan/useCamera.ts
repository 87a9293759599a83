import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';

import { useAppContext } from '@/AppProvider';

export type CameraUnavailableReason = 'undetermined' | 'denied' | 'failed';

export type Camera = ReturnType<typeof useCamera>;

/** The camera's permission and session. Mount `CameraView` with `viewProps` while `isActive`. */
export function useCamera() {
  const { subscribeToForeground } = useAppContext().services;
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [sessionStatus, setSessionStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const resetSession = useCallback(() => {
    setSessionStatus('starting');
    setIsTorchOn(false);
  }, []);

  // The effect's cleanup runs on blur, when the view unmounts.
  useFocusEffect(useCallback(() => resetSession, [resetSession]));

  // The member may have changed the permission in the system settings.
  useEffect(
    () => subscribeToForeground(() => void refreshPermission()),
    [subscribeToForeground, refreshPermission],
  );

  function getUnavailableReason(): CameraUnavailableReason | null {
    if (!permission) return null;
    if (permission.granted) return sessionStatus === 'failed' ? 'failed' : null;
    return permission.status === 'denied' ? 'denied' : 'undetermined';
  }

  const unavailableReason = getUnavailableReason();
  const isActive = isFocused && permission !== null && unavailableReason === null;

  return {
    unavailableReason,
    isActive,
    isReady: isActive && sessionStatus === 'ready',
    canAskAgain: permission?.canAskAgain ?? false,
    isTorchOn,
    requestPermission: () => void requestPermission(),
    resetSession,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    viewProps: {
      enableTorch: isTorchOn,
      onCameraReady: () => setSessionStatus('ready'),
      onMountError: () => setSessionStatus('failed'),
    },
  };
}
