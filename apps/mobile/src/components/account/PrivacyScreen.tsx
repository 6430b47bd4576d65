import { router } from "expo-router";

import { Button, Screen, Section, Text } from "@/components/ui";

const PARTS = {
  "What is collected":
    "Your email address and name, and, if you give them, your skill level, photo, passkeys and home point. The sessions, scores, events, leagues, venues, groups and messages that you take part in.",
  Location:
    "Your position is used only when you allow it, to find courts and events nearby. It is rounded before it is sent, and kept only if you save it as your home point or add a venue there. Photos are stored without their location.",
  "What other players see":
    "Anyone who is signed in can find your name, skill level and photo. People in a session, or with its spectator link, see names and scores. Messages go to the people in the chat, and a reported one to whoever runs the server. No player sees your email address or home point.",
  "Who else gets it":
    "Whoever runs this server holds the data, and their mail service delivers your code. On phones, Google gets crash reports with your account's id and draws the map, and your phone's speech service may hear a score that you call. Nothing is sold, and there are no ads.",
  "Your choices":
    "Data travels encrypted. In Profile you can download all of yours, or delete your account at once. Backups keep what they hold until whoever runs the server removes them."
};

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {Object.entries(PARTS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
      <Button label="How to delete your account" onPress={() => router.push("/delete-account")} />
    </Screen>
  );
}
