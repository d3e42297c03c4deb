import { useNavigation } from '@react-navigation/native';
import {
  quoteCampaign,
  sendCampaign,
  type Campaign,
} from '@worksprig/core/campaigns';
import { formatCount, formatNumber } from '@worksprig/core/common';
import { FormikProvider } from 'formik';
import { useWorkspace } from '../../../hooks/accounts/useSession';
import { useSendForm } from '../../../hooks/campaigns/useSendForm';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import {
  buildOptions,
  Button,
  DateTimeField,
  Notice,
  QueryView,
  SegmentedField,
  Sheet,
  SubmitButton,
  TextField,
} from '../../ui';
import { QuoteFigures } from './QuoteFigures';

const TIMING_OPTIONS = buildOptions({ now: 'Now', later: 'Later' });

interface SendSheetProps {
  campaign: Campaign;
  onSent(): void;
  onClose(): void;
}

/** The confirmation of a send: who gets it, what it costs, and when it leaves. */
export function SendSheet({ campaign, onSent, onClose }: SendSheetProps) {
  const navigation = useNavigation();
  const isOwner = useWorkspace().role === 'owner';
  const quoteQuery = useOperationQuery(
    quoteCampaign,
    { id: campaign.id },
    { isCached: false },
  );
  // A quote from an earlier opening of the sheet may be for another audience.
  const quote =
    quoteQuery.isFetchedAfterMount && !quoteQuery.error
      ? quoteQuery.data
      : undefined;
  const needsPostalAddress = quote?.hasPostalAddress === false;
  const form = useSendForm(campaign, { needsPostalAddress, onSent });
  const isLater = form.values.timing === 'later';

  function openCredits() {
    onClose();
    navigation.navigate('Credits');
  }

  function renderBlocker() {
    if (quote?.recipientCount === 0) {
      return (
        <Notice
          status="warning"
          message="Nobody in this audience has opted in to your emails. Choose another audience."
        />
      );
    }
    if (quote && quote.cost > quote.balance) {
      return (
        <Notice
          status="warning"
          message={`This needs ${formatCount(quote.cost, 'credit')}, and the workspace has ${formatNumber(quote.balance)}.`}
          action={
            <Button label="Get credits" variant="link" onPress={openCredits} />
          }
        />
      );
    }
    if (needsPostalAddress && !isOwner) {
      return (
        <Notice
          status="warning"
          message="Campaigns must show your postal address. Ask the owner to add it in Settings."
        />
      );
    }
    return undefined;
  }

  const blocker = renderBlocker();
  const footer = quote && !blocker && (
    <SubmitButton
      operation={sendCampaign}
      submitLabel={
        isLater
          ? 'Schedule'
          : `Send to ${formatCount(quote.recipientCount, 'person', 'people')}`
      }
    />
  );

  return (
    <FormikProvider value={form}>
      <Sheet title="Review and send" footer={footer} onClose={onClose}>
        <QueryView query={{ ...quoteQuery, data: quote }}>
          {figures => (
            <>
              <QuoteFigures
                quote={figures}
                audienceName={campaign.audienceName}
              />
              {blocker ?? (
                <>
                  {needsPostalAddress && (
                    <TextField
                      name="postalAddress"
                      label="Postal address"
                      hint="Marketing emails must show one in their footer. It’s saved for next time."
                      autoComplete="street-address"
                    />
                  )}
                  <SegmentedField
                    name="timing"
                    label="When"
                    options={TIMING_OPTIONS}
                  />
                  {isLater && (
                    <DateTimeField
                      name="scheduledAt"
                      label="Send on"
                      hint="In your time zone. The audience is counted and charged then."
                    />
                  )}
                </>
              )}
            </>
          )}
        </QueryView>
      </Sheet>
    </FormikProvider>
  );
}
