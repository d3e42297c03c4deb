import { PressKitDetailPane } from '../../components/pressKits/PressKitDetailPane';
import { PressKitListPane } from '../../components/pressKits/PressKitListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function PressKitsScreen() {
  return (
    <SplitView
      detailRoute="PressKitDetail"
      renderList={props => <PressKitListPane {...props} />}
      renderDetail={props => <PressKitDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="newspaper-variant-outline"
          title="No press kit selected"
          message="Choose a press kit to share its link."
        />
      }
    />
  );
}
