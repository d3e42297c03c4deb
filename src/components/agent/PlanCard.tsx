import { isRunFinished, type AgentRun } from '@worksprig/core/agent';
import { Badge, Card, Row, RowGroup } from '../ui';
import { STEP_KIND_BADGES } from './runLabels';
import { StepRow } from './StepRow';

function describePlannedStep(run: AgentRun, index: number): string {
  if (isRunFinished(run)) {
    return 'Not run';
  }
  return index === 0 ? 'Next' : 'Later';
}

/** The plan, which becomes the run log as its steps finish. */
export function PlanCard({ run }: { run: AgentRun }) {
  if (run.steps.length + run.plannedSteps.length === 0) {
    return null;
  }
  return (
    <Card overline={isRunFinished(run) ? 'Run log' : 'Plan'} className="pb-1">
      <RowGroup>
        {run.steps.map(step => (
          <StepRow key={step.id} step={step} />
        ))}
        {run.plannedSteps.map(({ title, kind }, index) => (
          <Row
            key={index}
            icon="circle-outline"
            iconTone="muted"
            title={title}
            subtitle={describePlannedStep(run, index)}
            trailing={<Badge {...STEP_KIND_BADGES[kind]} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
