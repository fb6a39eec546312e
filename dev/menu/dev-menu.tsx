import type { Controls } from '@/services/types';

export function addDevMenu(controls: Controls): Controls {
  return controls;
}
