import { useState } from 'react';
import { CodeStep } from '../../components/accounts/CodeStep';
import { EmailStep } from '../../components/accounts/EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeStep email={email} onBack={() => setEmail(undefined)} />
  ) : (
    <EmailStep onCodeSent={setEmail} />
  );
}
