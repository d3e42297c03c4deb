import { getPressKit } from '@worksprig/core/pressKits';
import { PressKitForm } from '../../components/pressKits/PressKitForm';
import { QueryView } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function PressKitFormScreen({
  navigation,
  route,
}: ScreenProps<'PressKitForm'>) {
  const id = route.params?.id;
  const kitQuery = useOperationQuery(getPressKit, id ? { id } : undefined);
  if (!id) {
    return (
      <PressKitForm
        onSaved={kit => navigation.replace('PressKitDetail', { id: kit.id })}
      />
    );
  }
  return (
    <QueryView query={kitQuery} pageTitle="Edit press kit">
      {kit => <PressKitForm kit={kit} onSaved={() => navigation.goBack()} />}
    </QueryView>
  );
}
