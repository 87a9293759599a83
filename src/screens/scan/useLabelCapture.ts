import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import type { RefObject } from 'react';

import { useAppContext, useStores } from '@/AppProvider';
import { useToast } from '@/components/ui/useToast';
import { cameraAccessCopy, scanCopy } from '@/copy/scan';
import type { ScanTarget } from '@/domain/scanTarget';
import type { PhotoPickResult, PhotoSource } from '@/services/types';

type CaptureResult = PhotoPickResult | { status: 'captureFailed' };

/** Takes or picks a photo of an ingredient list, queues it for reading and opens its scan. */
export function useLabelCapture(cameraRef: RefObject<CameraView | null>, target: ScanTarget) {
  const navigation = useNavigation();
  const { photoPicker, openSystemSettings } = useAppContext().services;
  const { photos, labelScans } = useStores();
  const showToast = useToast();

  function showFailure(cause: keyof typeof scanCopy.photoFailures) {
    const settingsAction = { label: cameraAccessCopy.openSettings, onPress: openSystemSettings };
    const action = cause === 'denied' ? settingsAction : undefined;
    showToast({ variant: 'error', message: scanCopy.photoFailures[cause], action });
  }

  async function takePicture(): Promise<CaptureResult> {
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    return picture ? { status: 'picked', uris: [picture.uri] } : { status: 'captureFailed' };
  }

  async function scanPhoto(source: PhotoSource) {
    const result = await (source === 'camera' ? takePicture() : photoPicker.pickPhotos(source, 1));
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return showFailure(result.status);

    const [uri] = result.uris;
    const photoId = uri && (await photos.importPhoto(uri));
    if (!photoId) return showFailure('unreadable');
    const scanId = await labelScans.addPhoto(target, photoId);
    if (navigation.isFocused()) navigation.navigate('LabelScan', { scanId });
  }

  const mutation = useMutation({ mutationFn: scanPhoto, onError: () => showFailure('notSaved') });
  return { isCapturing: mutation.isPending, capturePhoto: mutation.mutate };
}
