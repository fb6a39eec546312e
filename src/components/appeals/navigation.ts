import { router } from 'expo-router';

import { getAppealPath, type LetterGap } from '@/domain/appeals';

type AppealSheet = 'details' | 'letter' | 'sent' | 'decision';

export function openAppeal(id: string): void {
  router.push(getAppealPath(id));
}

/** `focus` names the field or section that the sheet opens on. */
export function openAppealSheet(sheet: AppealSheet, id: string, focus?: string): void {
  router.push({ pathname: `/appeal/${sheet}`, params: { id, focus } });
}

export function openLetterGap(id: string, gap: LetterGap): void {
  if ('field' in gap) openAppealSheet('details', id, gap.field);
  else openAppealSheet('letter', id, gap.section);
}

/** Opens the appeal tool's form on an existing appeal. */
export function openAppealForm(appealId: string): void {
  router.push({ pathname: '/tools/[tool]', params: { tool: 'appeal', appealId } });
}
