import { getShift } from '@worksprig/core/rota';
import { ShiftCard } from '../../components/rota/ShiftCard';
import { ShiftMenu } from '../../components/rota/ShiftMenu';
import { Page, QueryView } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function ShiftScreen({ route }: ScreenProps<'ShiftDetail'>) {
  return (
    <QueryView
      query={useOperationQuery(getShift, { id: route.params.id })}
      pageTitle="Shift"
    >
      {shift => (
        <Page title="Shift" layout="form" actions={<ShiftMenu shift={shift} />}>
          <ShiftCard shift={shift} />
        </Page>
      )}
    </QueryView>
  );
}
