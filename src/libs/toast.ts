import { toast } from 'sonner-native';

import { playFailureHaptic, playSuccessHaptic } from './haptics';

export function showSuccess(message: string): void {
  playSuccessHaptic();
  toast.success(message);
}

export function showFailure(message: string): void {
  playFailureHaptic();
  toast.error(message);
}
