import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '../capture';
import { runSystemPrompt } from '../system-prompt';

function toPermission({ granted, canAskAgain, status }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!view.current) throw new Error('takePhoto requires a mounted CameraView');
      return (await view.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermission(await runSystemPrompt(ExpoCamera.requestCameraPermissionsAsync)),
  Preview: CameraPreview,
};
