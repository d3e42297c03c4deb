import { getErrorMessage } from '@worksprig/core/client';
import { View } from 'react-native';
import type { CampaignAutosave } from '../../../hooks/campaigns/useCampaignAutosave';
import { Button, Notice } from '../../ui';

export function describeSaveState({
  isSaved,
  isValid,
  error,
}: CampaignAutosave): string {
  if (isSaved) {
    return 'Saved';
  }
  return isValid && !error ? 'Saving…' : 'Not saved yet';
}

export function AutosaveNotice({ autosave }: { autosave: CampaignAutosave }) {
  const { error, conflict, saveChanges } = autosave;
  if (!error) {
    return null;
  }
  return conflict ? (
    <Notice
      status="warning"
      message="This campaign was changed somewhere else. Which version do you want?"
      action={
        <View className="flex-row gap-6">
          <Button
            label="Keep mine"
            variant="link"
            onPress={conflict.keepMine}
          />
          <Button
            label="Take theirs"
            variant="link"
            onPress={conflict.takeTheirs}
          />
        </View>
      }
    />
  ) : (
    <Notice
      status="danger"
      message={`Your latest changes aren’t saved. ${getErrorMessage(error)}`}
      action={<Button label="Retry" variant="link" onPress={saveChanges} />}
    />
  );
}
