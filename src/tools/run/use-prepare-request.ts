import type { ToolId } from '@/domain/tool';
import { usePlans } from '@/hooks/plans';
import { useProfile } from '@/hooks/profile';

import { prepareRequest, type PreparedRequest } from './prepare-request';
import type { ToolLogic } from './types';

/** Returns the function that builds and redacts a request, for the preview, Run and Retry alike. */
export function usePrepareRequest<Id extends ToolId, Input, State extends object>(
  tool: ToolLogic<Id, Input, State>,
  hiddenWords: string[],
): (input: Input) => PreparedRequest {
  const profile = useProfile();
  const plans = usePlans();
  return (input) =>
    prepareRequest(tool.id, tool.buildRequest(input), { profile, plans, hiddenWords });
}
