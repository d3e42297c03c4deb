import { useNavigation } from '@react-navigation/native';
import { createAgentRun, type RunFailure } from '@worksprig/core/agent';
import { View } from 'react-native';
import { Button, Notice, OnlineButton } from '../ui';

export function RunFailureNotice({
  failure,
  onRetry,
}: {
  failure: RunFailure;
  onRetry?(): void;
}) {
  const navigation = useNavigation();
  const needsCredits = failure.code === 'insufficient_credits';
  return (
    <Notice
      status="danger"
      message={
        needsCredits
          ? `The agent ran out of credits. ${failure.detail}`
          : failure.detail
      }
      action={
        (needsCredits || onRetry) && (
          <View className="flex-row gap-4">
            {needsCredits && (
              <Button
                variant="link"
                label="Get credits"
                onPress={() => navigation.navigate('Credits')}
              />
            )}
            {onRetry && (
              <OnlineButton
                operation={createAgentRun}
                variant="link"
                label="Try again"
                onPress={onRetry}
              />
            )}
          </View>
        )
      }
    />
  );
}
