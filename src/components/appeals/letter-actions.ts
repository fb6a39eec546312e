import {
  buildAppealLetter,
  buildClinicianRequest,
  buildOverdueLetter,
  findFieldGaps,
  findLetterGaps,
  formatLetterText,
  type Appeal,
  type LetterGap,
} from '@/domain/appeals';
import { useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { useSharing } from '@/hooks/sharing';
import { playFailureHaptic } from '@/libs/haptics';

import { openLetterGap } from './navigation';
import { toPrintDocument } from './print-letter';

type LetterActions = Record<
  'shareLetter' | 'printLetter' | 'copyLetter' | 'shareOverdueLetter' | 'shareClinicianRequest',
  () => void
>;

/** Each action opens the first unfilled field instead of exporting an incomplete letter. */
export function useLetterActions(appeal: Appeal): LetterActions {
  const { sharePdf, printDocument, copyText } = useSharing();
  const context = { profile: useProfile(), today: useToday() };

  function createAction(gaps: LetterGap[], exportLetter: () => unknown): () => void {
    return () => {
      const [gap] = gaps;
      if (!gap) return void exportLetter();
      playFailureHaptic();
      openLetterGap(appeal.id, gap);
    };
  }

  const letterGaps = findLetterGaps(appeal, context.profile);
  const fieldGaps = findFieldGaps(appeal, context.profile);
  const clinicianGaps = fieldGaps.filter(({ field }) => field !== 'memberId');
  const buildLetter = () => buildAppealLetter(appeal, context);
  return {
    shareLetter: createAction(letterGaps, () => sharePdf(toPrintDocument(buildLetter()))),
    printLetter: createAction(letterGaps, () => printDocument(toPrintDocument(buildLetter()))),
    copyLetter: createAction(letterGaps, () => copyText(formatLetterText(buildLetter()))),
    shareOverdueLetter: createAction(fieldGaps, () => {
      const letter = buildOverdueLetter(appeal, context);
      return letter && sharePdf(toPrintDocument(letter));
    }),
    shareClinicianRequest: createAction(clinicianGaps, () =>
      sharePdf(toPrintDocument(buildClinicianRequest(appeal, context))),
    ),
  };
}
