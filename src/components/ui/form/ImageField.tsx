import { uploadFile } from '@worksprig/core/files';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useUpload } from '../../../hooks/files/useFileTransfer';
import { usePickImage } from '../../../hooks/files/usePickImage';
import { useAction } from '../../../hooks/useAction';
import { useFormField } from '../../../hooks/useFormField';
import { Button } from '../Button';
import { FileImage } from '../FileImage';
import { OnlineButton } from '../OnlineButton';
import { ProgressBar } from '../ProgressBar';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Picks and uploads an image. The field's value is its file id, or null. */
export function ImageField({ name, label, hint }: FieldProps) {
  const {
    value: fileId,
    error,
    setValue,
  } = useFormField<string | null | undefined>(name);
  const pickImage = usePickImage();
  const { upload, progress } = useUpload();
  // In a list, the field can be moved or removed while its image uploads.
  const currentSetter = useRef<typeof setValue>(undefined);
  useEffect(() => {
    currentSetter.current = setValue;
    return () => {
      currentSetter.current = undefined;
    };
  });
  const chooseImage = useAction(async () => {
    const image = await pickImage();
    if (image) {
      const { id } = await upload(image);
      currentSetter.current?.(id);
    }
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {fileId ? (
        <FileImage
          fileId={fileId}
          label={label}
          resizeMode="contain"
          className="h-40"
        />
      ) : null}
      {progress !== undefined && (
        <ProgressBar label="Uploading" fraction={progress} />
      )}
      <View className="flex-row items-start gap-2">
        <OnlineButton
          operation={uploadFile}
          label={fileId ? 'Replace' : 'Choose image'}
          icon="image-outline"
          variant="secondary"
          className="flex-1"
          isLoading={progress !== undefined}
          onPress={chooseImage.run}
        />
        {fileId ? (
          <Button
            label="Remove"
            variant="danger"
            onPress={() => setValue(null)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
