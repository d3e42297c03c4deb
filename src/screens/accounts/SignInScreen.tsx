import { REFERRAL_PARAMETER } from '@worksprig/core/referrals';
import { INVITEE_PARAMETER } from '@worksprig/core/workspaces';
import { useState } from 'react';
import { CodeStep } from '../../components/accounts/CodeStep';
import { EmailStep } from '../../components/accounts/EmailStep';
import { readQueryParameter } from '../../utils/readQueryParameter';

/** `linkUrl` is the link that opened the app. An invitation or a referral link fills in its field. */
export function SignInScreen({ linkUrl }: { linkUrl: string | null }) {
  const [email, setEmail] = useState<string>();
  const invitedEmail = readQueryParameter(linkUrl, INVITEE_PARAMETER);
  return email ? (
    <CodeStep
      email={email}
      initialReferralCode={readQueryParameter(linkUrl, REFERRAL_PARAMETER)}
      onBack={() => setEmail(undefined)}
    />
  ) : (
    <EmailStep
      key={invitedEmail}
      initialEmail={invitedEmail}
      onCodeSent={setEmail}
    />
  );
}
