import { emailSchema, signInCodeSchema } from "@pickleball/shared";
import { useState } from "react";

import { useAnswerCodeMutation, useAskForCodeMutation } from "@/api/accountApi";
import { Button, Field, Screen, Text } from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { signInWith } from "@/store/accountStorage";
import { useAppDispatch } from "@/store/hooks";

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const dispatch = useAppDispatch();
  const [answerCode] = useAnswerCodeMutation();
  const [typed, setTyped] = useState("");
  const submit = useTask(async (text: string) => {
    const code = signInCodeSchema.safeParse(text);
    if (!code.success) throw code.error.issues[0];
    const { token } = await answerCode({ email, code: code.data }).unwrap();
    await dispatch(signInWith(token));
  });

  return (
    <Screen
      title="Check your email"
      onBack={onBack}
      footer={<Button kind="primary" label="Sign in" busy={submit.busy} onPress={() => submit.run(typed)} />}
    >
      <Text tone="muted">We sent a six-digit code to {email}.</Text>
      <Field
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={typed}
        error={submit.error}
        onChangeText={setTyped}
        onSubmitEditing={() => submit.run(typed)}
      />
    </Screen>
  );
}

export function SignInScreen() {
  const [askForCode] = useAskForCodeMutation();
  const [typed, setTyped] = useState("");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const send = useTask(async () => {
    const email = emailSchema.safeParse(typed);
    if (!email.success) throw email.error.issues[0];
    await askForCode({ email: email.data }).unwrap();
    setSentTo(email.data);
  });

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Screen
      place="root"
      title="Sign in"
      footer={<Button kind="primary" label="Email me a code" busy={send.busy} onPress={send.run} />}
    >
      <Text tone="muted">Fair games, live scores and standings, with or without a signal.</Text>
      <Field
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        value={typed}
        error={send.error}
        onChangeText={setTyped}
        onSubmitEditing={send.run}
      />
    </Screen>
  );
}
