import { RunDetailPane } from '../../components/agent/RunDetailPane';
import { RunListPane } from '../../components/agent/RunListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function AgentHistoryScreen() {
  return (
    <SplitView
      detailRoute="AgentRun"
      isNested
      renderList={props => <RunListPane {...props} />}
      renderDetail={({ id }) => <RunDetailPane key={id} id={id} />}
      placeholder={
        <EmptyState
          icon="history"
          title="No task selected"
          message="Choose one to see each step, who approved it and what it cost."
        />
      }
    />
  );
}
