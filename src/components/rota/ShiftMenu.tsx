import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@worksprig/core/rota';
import { useShiftActions } from '../../hooks/rota/useShiftActions';
import { IconButton } from '../ui';

export function ShiftMenu({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const { remove } = useShiftActions(shift);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate('EditShift', { id: shift.id })}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete shift"
        onPress={() => remove.run(navigation.goBack)}
      />
    </>
  );
}
