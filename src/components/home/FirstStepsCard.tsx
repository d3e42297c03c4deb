import {
  CommonActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import type { FirstStepName, Home } from '@worksprig/core/home';
import { createOpenAction } from '../../navigation/destinations';
import { Card, ProgressBar, Row, RowGroup, Text } from '../ui';

const STEP_DETAILS: Record<
  FirstStepName,
  { title: string; hint: string; action: NavigationAction }
> = {
  contacts: {
    title: 'Bring in your contacts',
    hint: 'Add someone, or import a list',
    action: createOpenAction('Contacts'),
  },
  bookingPage: {
    title: 'Set up a booking page',
    hint: 'Let people pick a free time',
    action: CommonActions.navigate('BookingPages'),
  },
  site: {
    title: 'Publish your site',
    hint: 'Start from ready-made pages',
    action: createOpenAction('Sites'),
  },
  campaign: {
    title: 'Send your first campaign',
    hint: 'Write to the people who opted in',
    action: createOpenAction('Campaigns'),
  },
  team: {
    title: 'Invite your team',
    hint: 'Share the calendar and the rota',
    action: CommonActions.navigate('Members'),
  },
};

export function FirstStepsCard({ steps }: { steps: Home['firstSteps'] }) {
  const navigation = useNavigation();
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Card
      title="First steps"
      action={
        <Text
          variant="small"
          tone="muted"
        >{`${doneCount} of ${steps.length} done`}</Text>
      }
      className="pb-1.5"
    >
      <ProgressBar label="First steps" fraction={doneCount / steps.length} />
      <RowGroup>
        {steps.map(({ name, isDone }) => (
          <Row
            key={name}
            title={STEP_DETAILS[name].title}
            subtitle={isDone ? 'Done' : STEP_DETAILS[name].hint}
            icon={isDone ? 'check-circle' : 'circle-outline'}
            iconTone={isDone ? 'action' : 'muted'}
            hasChevron
            onPress={() => navigation.dispatch(STEP_DETAILS[name].action)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
