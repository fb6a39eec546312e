import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { CameraPermission } from '@/services/capture';
import { CaptureSession, type CaptureState } from '@/services/capture-session';
import { useServices } from '@/services/context';

const CAMERA_PERMISSION_KEY = ['camera-permission'];

/** Holds the unsaved pages for as long as the component is mounted. */
export function useCaptureSession(): { session: CaptureSession; state: CaptureState } {
  const services = useServices();
  const [session] = useState(() => new CaptureSession(services));
  useEffect(() => () => session.dispose(), [session]);
  return { session, state: useSyncExternalStore(session.subscribe, session.getState) };
}

/** The permission is read again when the user returns from the system settings. */
export function useCameraPermission(): {
  permission: CameraPermission;
  requestPermission: () => Promise<CameraPermission>;
} {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: permission = 'undetermined' } = useQuery({
    queryKey: CAMERA_PERMISSION_KEY,
    queryFn: () => camera.getPermission(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<CameraPermission> {
    const answer = await camera.requestPermission();
    queryClient.setQueryData(CAMERA_PERMISSION_KEY, answer);
    return answer;
  }

  return { permission, requestPermission };
}
