import type { HabitsQuery } from '../../hooks/focus/useHabits';
import { Button, EmptyState, QueryView } from '../ui';
import { HabitList } from './HabitList';
import { TabContent } from './TabContent';

export function HabitsTab({
  habits,
  onAdd,
}: {
  habits: HabitsQuery;
  onAdd(): void;
}) {
  return (
    <TabContent>
      <QueryView query={habits}>
        {items =>
          items.length > 0 ? (
            <HabitList habits={items} today={habits.today} />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              title="No habits yet"
              message="Choose something small to do every day, and watch the streak grow."
            >
              <Button label="Add a habit" icon="plus" onPress={onAdd} />
            </EmptyState>
          )
        }
      </QueryView>
    </TabContent>
  );
}
