import { emailSchema, signInCodeSchema } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { useAnswerCodeMutation, useAskForCodeMutation } from "@/api/accountApi";
import { Button, Field, Note, Screen, Text, toastDone } from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { signInWith } from "@/store/accountStorage";
import { useAppDispatch } from "@/store/hooks";

import { AppMark } from "./AppMark";
import { PasskeySignIn } from "./PasskeySignIn";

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
  const [askForCode] = useAskForCodeMutation();
  const resend = useTask(async () => {
    await askForCode({ email }).unwrap();
    setTyped("");
    toastDone("A new code is on its way");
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
        style={{ fontSize: 24, letterSpacing: 4 }}
        value={typed}
        error={submit.error}
        onChangeText={setTyped}
        onSubmitEditing={() => submit.run(typed)}
      />
      <Note tone="danger" text={resend.error} />
      <Button kind="quiet" label="Send a new code" busy={resend.busy} onPress={resend.run} />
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
      actions={<Button kind="quiet" label="Privacy" onPress={() => router.push("/privacy")} />}
      footer={
        <>
          <Button kind="primary" label="Email me a code" busy={send.busy} onPress={send.run} />
          <PasskeySignIn />
        </>
      }
    >
      <AppMark />
      <Field
        label="Email"
        hint="New here? The same code makes your account."
        autoCorrect={false}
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
