import { AgreementDetailPane } from '../../components/agreements/AgreementDetailPane';
import { AgreementListPane } from '../../components/agreements/AgreementListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function AgreementsScreen() {
  return (
    <SplitView
      detailRoute="AgreementDetail"
      renderList={props => <AgreementListPane {...props} />}
      renderDetail={props => <AgreementDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="draw-pen"
          title="No agreement selected"
          message="Choose one to see who has signed."
        />
      }
    />
  );
}
