import { createContactImport } from '@worksprig/core/contactImports';
import { useState } from 'react';
import type { ReadFileInput } from '../../hooks/contactImports/useImportFile';
import { Button, OnlineButton } from '../ui';
import { EncodingField } from './EncodingField';

interface EncodingPromptProps {
  fileId: string;
  isReading: boolean;
  onSubmit(input: ReadFileInput): void;
}

export function EncodingPrompt({
  fileId,
  isReading,
  onSubmit,
}: EncodingPromptProps) {
  const [encoding, setEncoding] = useState('windows-1252');
  return (
    <>
      <EncodingField
        value={encoding}
        hint="Excel in western Europe and the Americas uses Windows-1252. You’ll see a preview before anything is imported."
        onChange={setEncoding}
      />
      <OnlineButton
        operation={createContactImport}
        label="Read again"
        isLoading={isReading}
        onPress={() => onSubmit({ fileId, encoding })}
      />
      <Button
        label="It is UTF-8: skip the damaged rows"
        variant="link"
        onPress={() => onSubmit({ fileId, skipUndecodableRows: true })}
      />
    </>
  );
}
