import { createFakeAccountServices, type FakeAccountServices } from './account';
import { createFakeCaptureServices, type FakeCaptureServices } from './capture';
import { FakeClock, FakeDialogs, FakeNetwork, FakeReminders, FakeSharing } from './device';

export type Fakes = FakeAccountServices &
  FakeCaptureServices & {
    clock: FakeClock;
    network: FakeNetwork;
    dialogs: FakeDialogs;
    reminders: FakeReminders;
    sharing: FakeSharing;
  };

/** The stand-ins that the browser preview and the Jest tests share. */
export function createFakes(): Fakes {
  const captureServices = createFakeCaptureServices();
  return {
    ...createFakeAccountServices(captureServices.files),
    ...captureServices,
    clock: new FakeClock(),
    network: new FakeNetwork(),
    dialogs: new FakeDialogs(),
    reminders: new FakeReminders(),
    sharing: new FakeSharing(),
  };
}
