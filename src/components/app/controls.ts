import type { Controls } from '@/services/types';

import { DatePicker } from './date-picker';
import { Tabs } from './tabs';

export const nativeControls: Controls = { Tabs, DatePicker };
