import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState } from 'react';

import { useAppContext, useStores } from '@/AppProvider';
import type { Action } from '@/components/ui/action';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getErrorMessage } from '@/copy/errors';
import { photosCopy as copy } from '@/copy/photos';
import type { PhotoSource } from '@/services/types';

interface PhotoPickerOptions {
  /** How many photos one pick may add. */
  maxCount: number;
  onPick: (photoIds: string[]) => void;
  /** A form that is saved during an import would lose the photos: disable its submit button. */
  onImportingChange?: (isImporting: boolean) => void;
  title?: string;
}

/** Picks photos from the camera or the library and imports them. Render both returned elements. */
export function usePhotoPicker({
  maxCount,
  onPick,
  onImportingChange,
  title = copy.add,
}: PhotoPickerOptions) {
  const { photoPicker, openSystemSettings } = useAppContext().services;
  const { photos } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const [warning, setWarning] = useState<{ message: string; action?: Action } | null>(null);
  useAnnouncement(warning?.message);

  async function pickPhotos(source: PhotoSource) {
    setWarning(null);
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status === 'picked') await importPhotos(result.uris);
    if (result.status === 'unreadable') setWarning({ message: copy.describeUnreadable(1) });
    if (result.status === 'denied') {
      const action = { label: copy.openSettings, onPress: () => void openSystemSettings() };
      setWarning({ message: copy.denied[source], action });
    }
  }

  async function importPhotos(uris: string[]) {
    const photoIds: string[] = [];
    let unreadableCount = 0;
    updateIsImporting(true);
    try {
      // One at a time, because each import decodes a full-size image.
      for (const uri of uris.slice(0, maxCount)) {
        const photoId = await photos.importPhoto(uri);
        if (photoId) photoIds.push(photoId);
        else unreadableCount += 1;
      }
      // Android's fallback picker ignores the selection limit.
      if (uris.length > maxCount) {
        setWarning({ message: copy.describeExcess(uris.length - maxCount) });
      }
      if (unreadableCount > 0) setWarning({ message: copy.describeUnreadable(unreadableCount) });
    } catch (error) {
      setWarning({ message: getErrorMessage(error) });
    }
    if (photoIds.length > 0) onPick(photoIds);
    updateIsImporting(false);
  }

  function updateIsImporting(value: boolean) {
    setIsImporting(value);
    onImportingChange?.(value);
  }

  const actions = [
    { label: copy.takePhoto, icon: CameraIcon, onPress: () => void pickPhotos('camera') },
    { label: copy.chooseFromLibrary, icon: ImagesIcon, onPress: () => void pickPhotos('library') },
  ];

  return {
    openPicker: () => setIsSheetOpen(true),
    isImporting,
    pickerNotice: warning && <Notice variant="warning" {...warning} />,
    pickerSheet: (
      <ActionSheet
        visible={isSheetOpen}
        title={title}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
