import { useNavigation } from '@react-navigation/native';
import {
  countAgreements,
  listAgreements,
  type AgreementSummary,
} from '@worksprig/core/agreements';
import { formatNumber, joinDetails } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { useOwnTurn } from '../../hooks/agreements/useAgreements';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  useOperationQuery,
  usePagedQuery,
} from '../../hooks/useOperationQuery';
import { formatDay } from '../../utils/dates';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  Pill,
  PillRow,
  SearchInput,
  type ListPaneProps,
} from '../ui';
import { getAgreementBadge } from './descriptions';

const FILTERS = [
  { label: 'All', status: undefined },
  { label: 'To sign', status: 'my_turn' },
  { label: 'Waiting', status: 'open' },
  { label: 'Completed', status: 'completed' },
  { label: 'Drafts', status: 'draft' },
  { label: 'Voided', status: 'voided' },
  { label: 'Expired', status: 'expired' },
] as const;

const OWN_TURN_BADGE = { label: 'Your turn', status: 'warning' } as const;

interface AgreementRowProps {
  agreement: AgreementSummary;
  isSelected: boolean;
  onPress(): void;
}

function AgreementRow({ agreement, ...rowProps }: AgreementRowProps) {
  const { label, status } = useOwnTurn(agreement)
    ? OWN_TURN_BADGE
    : getAgreementBadge(agreement);
  const signerNames = agreement.signers.map(signer => signer.name).join(', ');
  return (
    <ListRow
      {...rowProps}
      title={agreement.title}
      subtitle={joinDetails(
        signerNames || 'No signers yet',
        formatDay(agreement.updatedAt),
      )}
      badge={label}
      status={status}
    />
  );
}

export function AgreementListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<(typeof FILTERS)[number]['status']>();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const agreements = usePagedQuery(
    listAgreements,
    { q, status },
    { isCached: !q },
  );
  const counts = useOperationQuery(countAgreements, {}).data;
  const hasNoAgreements = !q && !status && agreements.items?.length === 0;
  const startAgreement = () => navigation.navigate('NewAgreement');

  return (
    <Page
      title="Sign"
      subtitle={
        counts && !hasNoAgreements
          ? joinDetails(
              `${formatNumber(counts.open)} waiting`,
              `${formatNumber(counts.completed)} completed`,
            )
          : undefined
      }
      layout="fill"
      actions={
        <>
          <IconButton
            icon="file-document-multiple-outline"
            label="Templates"
            onPress={() => navigation.navigate('AgreementTemplates')}
          />
          {!hasNoAgreements && (
            <IconButton
              icon="plus"
              label="New agreement"
              variant="primary"
              onPress={startAgreement}
            />
          )}
        </>
      }
    >
      {!hasNoAgreements && (
        <View className="gap-3 px-4 pt-3">
          <SearchInput
            placeholder="Search title or signer"
            value={searchText}
            onChange={setSearchText}
          />
          <PillRow>
            {FILTERS.map(filter => (
              <Pill
                key={filter.label}
                label={filter.label}
                isSelected={filter.status === status}
                onPress={() => setStatus(filter.status)}
              />
            ))}
          </PillRow>
        </View>
      )}
      <PagedList
        query={agreements}
        renderRow={agreement => (
          <AgreementRow
            agreement={agreement}
            isSelected={agreement.id === selectedId}
            onPress={() => onOpen(agreement.id)}
          />
        )}
        empty={
          hasNoAgreements ? (
            <EmptyState
              icon="draw-pen"
              title="No agreements yet"
              message="Send any PDF for signature. People sign on their phone, with no account."
            >
              <Button
                label="New agreement"
                icon="plus"
                onPress={startAgreement}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="magnify"
              title="Nothing matches"
              message="Try other words, or choose All."
            />
          )
        }
      />
    </Page>
  );
}
