import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DraftSigner } from '../../../hooks/agreements/useDraftForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { PillRow, Text, Touchable } from '../../ui';
import { SignerNumber } from './SignerNumber';

interface SignerChooserProps {
  signers: DraftSigner[];
  selectedId: string;
  onSelect(signerId: string): void;
}

function WrappingRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function SignerChooser({
  signers,
  selectedId,
  onSelect,
}: SignerChooserProps) {
  // A mouse cannot easily scroll sideways.
  const Container = useIsWide() ? WrappingRow : PillRow;
  return (
    <View role="radiogroup" aria-label="Signer">
      <Container>
        {signers.map(({ id, name }, index) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            className={`min-h-11 max-w-56 flex-row items-center gap-2 rounded-full border-2 pl-1.5 pr-3 ${id === selectedId ? 'border-ink bg-page' : 'border-transparent bg-raised'}`}
          >
            <SignerNumber index={index} />
            <Text variant="label" numberOfLines={1} className="shrink">
              {name}
            </Text>
          </Touchable>
        ))}
      </Container>
    </View>
  );
}
