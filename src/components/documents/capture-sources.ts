import { useState } from 'react';

import type { MenuAction } from '@/components/ui/action-menu';
import { MAX_DOCUMENT_PAGES } from '@/domain/limits';
import { useCameraPermission } from '@/hooks/capture';
import type { CaptureSession } from '@/services/capture-session';
import { useServices } from '@/services/context';

/** With `replacedPageId`, the camera takes one photo for that page. */
export type CameraRequest = { replacedPageId?: string };

export type CaptureSources = {
  cameraAction: MenuAction;
  /** The ways to add a page that need no permission. */
  otherActions: MenuAction[];
  /** Non-null when the user has refused the camera: the way to change that. */
  permissionAction: MenuAction | null;
  cameraRequest: CameraRequest | null;
  closeCamera: () => void;
  retakePage: (pageId: string) => void;
};

/** Connects the camera, the pickers and the keyboard to `session`. */
export function useCaptureSources(session: CaptureSession): CaptureSources {
  const { pickers, sharing } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [cameraRequest, setCameraRequest] = useState<CameraRequest | null>(null);

  async function openCamera(request: CameraRequest = {}): Promise<boolean> {
    const isGranted = permission === 'granted' || (await requestPermission()) === 'granted';
    if (isGranted) setCameraRequest(request);
    return isGranted;
  }

  async function retakePage(replacedPageId: string): Promise<void> {
    if (await openCamera({ replacedPageId })) return;
    await session.importFiles(() => pickers.pickPhotos(1), replacedPageId);
  }

  const cameraOff = { subtitle: 'Camera access is off', icon: 'camera' } as const;
  const permissionActions = {
    granted: null,
    undetermined: null,
    denied: { ...cameraOff, label: 'Allow the camera', onPress: () => openCamera() },
    blocked: { ...cameraOff, label: 'Open Settings', onPress: () => sharing.openSystemSettings() },
  };

  return {
    cameraAction: { label: 'Scan with the camera', icon: 'camera', onPress: () => openCamera() },
    otherActions: [
      {
        label: 'Choose from your photos',
        subtitle: 'One picture or several',
        icon: 'images',
        onPress: () => session.importFiles(() => pickers.pickPhotos(MAX_DOCUMENT_PAGES)),
      },
      {
        label: 'Choose a file',
        subtitle: 'A PDF from your insurer, or an image',
        icon: 'folder-open',
        onPress: () => session.importFiles(() => pickers.pickFiles()),
      },
      {
        label: 'Type or paste the text',
        subtitle: 'From a portal or an email',
        icon: 'create',
        onPress: () => session.addTypedPage(),
      },
    ],
    permissionAction: permissionActions[permission],
    cameraRequest,
    closeCamera: () => setCameraRequest(null),
    retakePage,
  };
}
