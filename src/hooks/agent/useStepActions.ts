import {
  approveAgentStep,
  rejectAgentStep,
  undoAgentStep,
  type AgentStep,
} from '@worksprig/core/agent';
import { useConfirm } from '../../components/ui';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAction } from '../useAction';

export function useStepActions({ id, revision, summary }: AgentStep) {
  const { call, refreshQueries } = useDataScope();
  const confirm = useConfirm();

  // Each action stays pending until the refreshed run has replaced its button.
  const approval = useAction(() =>
    call(approveAgentStep, { id, revision }).finally(refreshQueries),
  );
  const rejection = useAction(() =>
    call(rejectAgentStep, { id }).finally(refreshQueries),
  );
  const undo = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Undo this step?',
      message: `${summary}. Anything that someone has changed since is left as it is.`,
      confirmLabel: 'Undo step',
    });
    if (isConfirmed) {
      await call(undoAgentStep, { id }).finally(refreshQueries);
    }
  });

  return { approval, rejection, undo };
}
