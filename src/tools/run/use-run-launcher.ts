import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getEntitlement } from '@/db/entitlement';
import { getAllowance } from '@/domain/entitlement';
import { ENTITLEMENT_SYNC_KEY } from '@/hooks/entitlement';
import { getFailureMessage } from '@/libs/failure-messages';
import { playFailureHaptic, playSuccessHaptic } from '@/libs/haptics';
import { showFailure } from '@/libs/toast';
import { useServices } from '@/services/context';

import type { PreparedRequest } from './prepare-request';
import { useRunManager } from './run-context';

type RunLauncher = {
  /** Returns true when a run may start. Otherwise it opens the Paywall or names the cause. */
  checkGate(): boolean;
  launchRun(resultId: string, prepared: PreparedRequest): Promise<void>;
};

export function useRunLauncher(): RunLauncher {
  const { database, clock } = useServices();
  const manager = useRunManager();
  const queryClient = useQueryClient();

  function checkGate(): boolean {
    if (!onlineManager.isOnline()) {
      showFailure('Needs a connection');
      return false;
    }
    const { blocker } = getAllowance(getEntitlement(database), clock.getNow());
    if (blocker === 'premium_required') router.navigate('/paywall');
    else if (blocker) showFailure(getFailureMessage(blocker).title);
    return blocker === null;
  }

  async function launchRun(resultId: string, prepared: PreparedRequest): Promise<void> {
    try {
      const outcome = await manager.start(resultId, prepared);
      if (outcome === null || outcome === 'stopped') return;
      if (outcome === 'done') return playSuccessHaptic();
      playFailureHaptic();
      if (outcome === 'premium_required') router.navigate('/paywall');
      await queryClient.invalidateQueries({ queryKey: ENTITLEMENT_SYNC_KEY });
    } catch {
      showFailure('Couldn’t store this answer. Check that your phone has free space.');
    }
  }

  return { checkGate, launchRun };
}
