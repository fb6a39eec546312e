import { toCalendarDate } from '@/domain/calendar-date';

import { createSampleTexts } from '../samples/pages';
import { FakeCamera } from './camera';
import { FakeFiles } from './files';
import {
  createFakePdf,
  createFakePhoto,
  FakePdfReader,
  FakePickers,
  FakeTextRecognizer,
} from './pickers';

export type FakeCaptureServices = {
  files: FakeFiles;
  camera: FakeCamera;
  pickers: FakePickers;
  textRecognizer: FakeTextRecognizer;
  pdfReader: FakePdfReader;
};

/** The camera sees a bill, then its EOB. The library holds a denial, and the files a summary. */
export function createFakeCaptureServices(): FakeCaptureServices {
  const { bill, eob, denial, sbc } = createSampleTexts(toCalendarDate(new Date()));
  return {
    files: new FakeFiles(),
    camera: new FakeCamera([bill, eob]),
    pickers: new FakePickers(
      [createFakePhoto(denial)],
      [createFakePdf({ pageTexts: [sbc] }, 'Summary of benefits.pdf')],
    ),
    textRecognizer: new FakeTextRecognizer(),
    pdfReader: new FakePdfReader(),
  };
}
