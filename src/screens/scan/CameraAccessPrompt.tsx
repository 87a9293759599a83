import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';

import { useAppContext } from '@/AppProvider';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { commonCopy } from '@/copy/common';
import { cameraAccessCopy as copy } from '@/copy/scan';

import { PanelHeading } from './PanelHeading';
import type { Camera, CameraUnavailableReason } from './useCamera';

interface CameraAccessPromptProps {
  unavailableReason: CameraUnavailableReason;
  camera: Camera;
}

/** Explains `unavailableReason` and offers the action that resolves it. */
export function CameraAccessPrompt({ unavailableReason, camera }: CameraAccessPromptProps) {
  const { openSystemSettings } = useAppContext().services;
  const { canAskAgain, requestPermission, resetSession } = camera;
  const actions: Record<CameraUnavailableReason, Action> = {
    undetermined: { label: copy.requestPermission, icon: CameraIcon, onPress: requestPermission },
    denied: { label: copy.openSettings, icon: GearSixIcon, onPress: openSystemSettings },
    failed: { label: commonCopy.retry, icon: ArrowClockwiseIcon, onPress: resetSession },
  };

  return (
    <>
      <PanelHeading {...copy[unavailableReason]} />
      <ButtonRow>
        <Button {...actions[unavailableReason]} />
        {/* Android prompts once more after a first refusal. */}
        {unavailableReason === 'denied' && canAskAgain && (
          <Button variant="secondary" label={copy.requestAgain} onPress={requestPermission} />
        )}
      </ButtonRow>
    </>
  );
}
