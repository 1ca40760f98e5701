// The end of the Account screen: add a passkey, sign out, delete the account's data.
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';

import { Action, Notice, Section } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { addPasskey } from '@/services/passkeys';
import { ask, toast } from '@/stores/prompts';
import { deleteMyData, signOut, useSession } from '@/stores/session';
import { useUnsent } from '@/stores/unsent';

async function enrolPasskey(): Promise<void> {
  if (await addPasskey()) toast('Passkey added. Use it next time you sign in.');
}

/** Asks first when there is unsent work. */
export async function confirmSignOut(): Promise<void> {
  const unsent = useUnsent.getState().entries.length;
  const question = {
    title: 'Sign out with unsent changes?',
    message:
      `${unsent === 1 ? '1 change has' : `${unsent} changes have`} not reached the server. ` +
      'Your work stays on this device, and is sent when you sign in here again.',
    confirm: 'Sign out',
  };
  if (unsent === 0 || (await ask(question))) await signOut();
}

function confirmDeletion(): Promise<boolean> {
  return ask({
    title: 'Delete your data?',
    message:
      'Your profile, clients, projects, proposals and photos are removed from the server and ' +
      'from all your devices. Only records of paid orders are kept. This cannot be undone.',
    confirm: 'Delete everything',
    danger: true,
  });
}

export function AccountSecurity() {
  const email = useSession((state) => state.email);
  const passkey = useTask(enrolPasskey);
  const leaving = useTask(confirmSignOut);
  const deletion = useTask(deleteMyData);
  const failure = ({ error }: { error: string | null }) =>
    error ? <Notice tone="danger" message={error} /> : null;

  return (
    <Section title="Sign-in and data" hint={email ? `Signed in as ${email}` : undefined}>
      <Action
        kind="secondary"
        icon={KeyRound}
        label="Add a passkey"
        busy={passkey.busy}
        onPress={() => void passkey.run()}
        testID="add-passkey"
      />
      {failure(passkey)}
      <Action
        kind="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => void leaving.run()}
        testID="sign-out"
      />
      {failure(leaving)}
      <Action
        kind="danger"
        label="Delete my data"
        busy={deletion.busy}
        onPress={async () => (await confirmDeletion()) && deletion.run()}
        testID="delete-my-data"
      />
      {failure(deletion)}
    </Section>
  );
}
