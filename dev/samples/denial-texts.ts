import { addCalendarDays, formatLongDate, type CalendarDate } from '@/domain/calendar-date';

export function createTherapyDenialText(today: CalendarDate): string {
  return `Lakeside Health
Notice of Adverse Benefit Determination
Date of notice: ${formatLongDate(addCalendarDays(today, -90))}
Patient name: Maya Rivera
Member ID: XQZ640218857
Claim number: 26-551907
Provider: Bright Path Pediatric Therapy
Date of service: ${formatLongDate(addCalendarDays(today, -110))}
Amount denied: $2,340.00

Dear Jordan Rivera,
Your claim for speech therapy was denied as not medically necessary (PR-50). The records for CPT 92507, diagnosis F80.2, do not show measurable progress.

You may appeal within 180 days of this notice. Send your appeal to:
Lakeside Health Appeals
PO Box 4100
Akron, OH 44309`;
}

export function createMedicareDenialText(today: CalendarDate): string {
  return `Evergreen Advantage Health Plan
Notice of Denial of Payment
Date: ${formatLongDate(addCalendarDays(today, -2))}
Name: Jordan Rivera
Member number: 70418826500
Provider: Summit Dermatology Group
We did not pay for: skin biopsy, $286.00
This clinic is out of network (PR-242).
You have the right to appeal to your Medicare Advantage plan.`;
}
