import { useState } from "react";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { InvitePreview } from "./InvitePreview";
import { readTypedInvite } from "./typedInvite";

export function EnterInvite(): ReactNode {
  const [typed, setTyped] = useState("");
  const [isSubmitted, setSubmitted] = useState(false);
  const invite = readTypedInvite(typed);
  const submit = (): void => setSubmitted(true);
  return (
    <Screen title="Join a group" scroll>
      <Text color="quietText">Ask the group's owner for an invite, and enter it here.</Text>
      <TextField
        label="Invite code or link"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setSubmitted(false);
        }}
        error={isSubmitted && !invite ? "An invite code has 8 letters and digits" : undefined}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {invite ? (
        <InvitePreview key={invite.code} {...invite} />
      ) : (
        <Button label="Join" onPress={submit} />
      )}
    </Screen>
  );
}
