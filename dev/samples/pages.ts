import { format } from 'date-fns';

import {
  addCalendarDays,
  formatLongDate,
  toLocalTime,
  type CalendarDate,
} from '@/domain/calendar-date';
import type { DocumentKind } from '@/domain/document';

const PAGE_SIZE = { width: 850, height: 1100 };
const LINE_HEIGHT = 30;
const DATA_URI_PREFIX = 'data:image/svg+xml,';

function formatDaysAgo(today: CalendarDate, dayCount: number): string {
  return format(toLocalTime(addCalendarDays(today, -dayCount)), 'MM/dd/yyyy');
}

/** The text of an invented page of each kind, dated relative to `today`. */
export function createSampleTexts(today: CalendarDate): Record<DocumentKind, string> {
  const serviceDate = formatDaysAgo(today, 30);
  const year = today.slice(0, 4);
  return {
    bill: `Riverside Hospital
ITEMIZED STATEMENT
Statement date: ${formatDaysAgo(today, 3)}
Patient: Jordan Rivera
Account number: RH40718826

Date        Code   Description        Qty     Charge
${serviceDate}  99284  Emergency visit      1   2,480.00
${serviceDate}  80053  Metabolic panel      1     186.00
${serviceDate}  80053  Metabolic panel      1     186.00
${serviceDate}  71046  Chest X-ray          1     562.00

Total charges                               3,414.00
Insurance payments and adjustments       2,088.00 CR
Amount due                                  1,326.00
Due date: ${formatDaysAgo(today, -27)}`,
    eob: `Lakeside Health Plan
EXPLANATION OF BENEFITS - THIS IS NOT A BILL
Patient: Jordan Rivera
Member ID: LKS204776318
Claim number: 26-448907
Provider: Riverside Hospital

Date        Code   Service            Billed   Allowed  Plan paid  You owe
${serviceDate}  99284  Emergency visit  2,480.00  1,700.00    640.00  1,060.00
${serviceDate}  80053  Metabolic panel    186.00    100.00     80.00     20.00
${serviceDate}  71046  Chest X-ray        562.00    300.00    240.00     60.00
Total                               3,228.00  2,100.00    960.00  1,140.00

What you owe: $1,140.00`,
    denial: `Lakeside Health Plan
Notice of Adverse Benefit Determination
Date of notice: ${formatLongDate(addCalendarDays(today, -23))}

Patient: Jordan Rivera
Member ID: LKS204776318
Claim number: 26-448120
Provider: Northside Imaging
Date of service: ${formatDaysAgo(today, 45)}
Amount billed: $1,850.00

Dear Jordan Rivera,
We denied the MRI of your right knee (CPT 73721) because it was
not medically necessary (CO-50). You may appeal within 180 days.

Send your appeal to:
Lakeside Health Plan Appeals
PO Box 4100, Akron, OH 44309`,
    sbc: `Summary of Benefits and Coverage
Lakeside Health Plan: Lakeside PPO
Coverage Period: 01/01/${year} - 12/31/${year}
Coverage for: Individual | Plan Type: PPO

What is the overall deductible?
$1,500 individual / $3,000 family
What is the out-of-pocket limit for this plan?
$6,000 individual / $12,000 family

Primary care visit to treat an injury or illness  $30 copay
Specialist visit  $60 copay
Imaging (CT/PET scans, MRIs)  20% coinsurance`,
  };
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Draws `text` on a sheet of paper. Returns a data URI, from which `readPageText` recovers it. */
export function drawPage(text: string): string {
  const { width, height } = PAGE_SIZE;
  const lines = text.split('\n').map((line, index) => {
    const font =
      index === 0
        ? 'font-family="sans-serif" font-size="36" font-weight="bold" fill="#17406b"'
        : 'font-family="monospace" font-size="16" fill="#222"';
    const y = 110 + index * LINE_HEIGHT + (index === 0 ? 0 : LINE_HEIGHT);
    return `<text x="60" y="${y}" ${font} xml:space="preserve">${escapeXml(line)}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><desc>${encodeURIComponent(text)}</desc><rect width="100%" height="100%" fill="#fbfaf6"/>${lines.join('')}</svg>`;
  return DATA_URI_PREFIX + encodeURIComponent(svg);
}

/** Drops the column alignment, as text recognition does. */
export function readPageText(pageUri: string): string {
  const encodedText = /<desc>(.*)<\/desc>/.exec(decodeURIComponent(pageUri))?.[1] ?? '';
  return decodeURIComponent(encodedText).replace(/ +/g, ' ');
}
