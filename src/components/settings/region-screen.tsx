import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RegionFields, regionSchema } from '@/components/onboarding/region-fields';
import { SheetScreen } from '@/components/ui/sheet-screen';
import { Caption } from '@/components/ui/text';
import { useDiscardGuard } from '@/hooks/discard-guard';
import { useSettings, useUpdateSettings } from '@/hooks/settings';

export function RegionScreen(): ReactElement {
  const { state, zip } = useSettings();
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(regionSchema),
    defaultValues: { state: state ?? '', zip: zip ?? '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const saveRegion = handleSubmit((region) =>
    updateSettings.mutate(region, { onSuccess: () => leaveScreen() }),
  );
  return (
    <SheetScreen title="Region" isSaving={updateSettings.isPending} onSave={saveRegion}>
      <RegionFields control={control} />
      <Caption>
        Both are optional. Tools use them for prices and help near you, and show you before they
        send either one.
      </Caption>
    </SheetScreen>
  );
}
