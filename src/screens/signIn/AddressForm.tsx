// The first step of signing in: an address to send a code to, or a passkey.
import { emailCodeRequestSchema } from '@core/records/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';

import { Action, FormField, Grow, Notice, Row, Rule, Stack, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { sendSignInCode, signInWithPasskey } from '@/stores/signIn';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function AddressForm({ email, onSent }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email },
  });
  const send = useTask(async (values: { email: string }) => {
    await sendSignInCode(values.email);
    onSent(values.email);
  });
  const passkey = useTask(signInWithPasskey);
  const submit = () => void handleSubmit((values) => send.run(values))();

  return (
    <Stack>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="email"
        placeholder="you@example.com"
        error={send.error ?? undefined}
        onChangeText={send.clearError}
        onSubmitEditing={submit}
        testID="sign-in-email"
      />
      <Action label="Send code" busy={send.busy} onPress={submit} testID="send-code" />
      <Row>
        <Grow>
          <Rule />
        </Grow>
        <Txt variant="small" tone="secondary">
          or
        </Txt>
        <Grow>
          <Rule />
        </Grow>
      </Row>
      <Action
        kind="secondary"
        icon={KeyRound}
        label="Use a passkey"
        busy={passkey.busy}
        onPress={() => void passkey.run()}
        testID="use-passkey"
      />
      {passkey.error ? <Notice tone="danger" message={passkey.error} /> : null}
    </Stack>
  );
}
