// Sign-in with an e-mail code or a passkey. A new address makes a new account.
import { useState } from 'react';

import { Action, Notice, Page, Panel, Txt } from '@/components/kit';
import { startSession, useSession } from '@/stores/session';

import { AddressForm } from './signIn/AddressForm';
import { CodeForm } from './signIn/CodeForm';
import { FarewellNotice } from './signIn/FarewellNotice';

export function SignInScreen() {
  const farewell = useSession((state) => state.farewell);
  const [email, setEmail] = useState(farewell?.reason === 'expired' ? farewell.email : '');
  const [codeSent, setCodeSent] = useState(false);

  if (farewell?.reason === 'cannot_open') {
    return (
      <Page hero title="Cannot open your data" testID="sign-in">
        <Notice tone="danger" message={`${farewell.message} Nothing has been changed.`} />
        <Action label="Try again" onPress={() => void startSession()} />
      </Page>
    );
  }

  return (
    <Page
      hero
      title={codeSent ? 'Enter your code' : 'Welcome'}
      subtitle={codeSent ? `For ${email}` : 'From first measurement to a sent proposal.'}
      testID="sign-in"
    >
      {farewell && !codeSent ? <FarewellNotice farewell={farewell} /> : null}
      <Panel>
        {codeSent ? (
          <CodeForm email={email} onChangeAddress={() => setCodeSent(false)} />
        ) : (
          <AddressForm
            email={email}
            onSent={(address) => {
              setEmail(address);
              setCodeSent(true);
            }}
          />
        )}
      </Panel>
      {codeSent ? null : (
        <Txt variant="small" tone="secondary" align="center">
          New here? Your first code creates your account.
        </Txt>
      )}
    </Page>
  );
}
