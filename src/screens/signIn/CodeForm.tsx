// The second step of signing in: the six digits. The last digit submits them.
import { verifyRequestSchema } from '@core/records/auth';
import { useState } from 'react';

import { Action, Field, Notice, Row, Stack } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { toast } from '@/stores/prompts';
import { useServerInfo } from '@/stores/serverInfo';
import { sendSignInCode, signInWithCode } from '@/stores/signIn';

const codeField = verifyRequestSchema.shape.code;

interface Props {
  email: string;
  onChangeAddress: () => void;
}

export function CodeForm({ email, onChangeAddress }: Props) {
  const info = useServerInfo((state) => state.info);
  const [code, setCode] = useState('');
  const verify = useTask(async (typed: string) => {
    const parsed = codeField.safeParse(typed);
    if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
    await signInWithCode(email, parsed.data);
  });
  const resend = useTask(async () => {
    await sendSignInCode(email);
    setCode('');
    verify.clearError();
    toast('A new code is on its way.');
  });

  function type(text: string) {
    const typed = text.replace(/\s/g, '');
    setCode(typed);
    verify.clearError();
    if (codeField.safeParse(typed).success) void verify.run(typed);
  }

  return (
    <Stack>
      {info?.signInCode ? (
        <Notice title={`Use ${info.signInCode}`} message="A local server sends no e-mail." />
      ) : null}
      {info?.mode === 'lan' ? (
        <Notice message="No e-mail is sent. The code is in the terminal that runs the server." />
      ) : null}
      <Field
        label="Code"
        value={code}
        onChangeText={type}
        keypad="whole"
        autoComplete="one-time-code"
        autoFocus
        hint={info?.mode === 'production' ? 'Six digits, good for 10 minutes.' : undefined}
        error={verify.error ?? resend.error ?? undefined}
        onSubmitEditing={() => void verify.run(code)}
        testID="sign-in-code"
      />
      <Action
        label="Sign in"
        busy={verify.busy}
        onPress={() => void verify.run(code)}
        testID="verify-code"
      />
      <Row justify="space-between" wrap gap={0}>
        <Action kind="quiet" label="Change address" onPress={onChangeAddress} />
        <Action
          kind="quiet"
          label="Send a new code"
          busy={resend.busy}
          onPress={() => void resend.run()}
        />
      </Row>
    </Stack>
  );
}
