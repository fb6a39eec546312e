import { Platform } from 'react-native';

import { formatDate, toCalendarDate } from '@/domain/calendar-date';

/** Each store's own page, where a subscription is changed or cancelled. */
export const MANAGE_SUBSCRIPTION_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function formatExpiry(expiresAt: string): string {
  return formatDate(toCalendarDate(new Date(expiresAt)));
}
