import { useAnswerPasskeyMutation, usePasskeyChallengeMutation } from "@/api/passkeyApi";
import { Button, Note } from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { answerWithPasskey, supportsPasskeys } from "@/platform/passkeys";
import { signInWith } from "@/store/accountStorage";
import { useAppDispatch } from "@/store/hooks";

export function PasskeySignIn() {
  const dispatch = useAppDispatch();
  const [askForChallenge] = usePasskeyChallengeMutation();
  const [sendAnswer] = useAnswerPasskeyMutation();
  const signIn = useTask(async () => {
    const answer = await answerWithPasskey(await askForChallenge().unwrap());
    const { token } = await sendAnswer(answer).unwrap();
    await dispatch(signInWith(token));
  });
  if (!supportsPasskeys()) return null;
  return (
    <>
      <Note tone="danger" text={signIn.error} />
      <Button icon="key" label="Use a passkey" busy={signIn.busy} onPress={signIn.run} />
    </>
  );
}
