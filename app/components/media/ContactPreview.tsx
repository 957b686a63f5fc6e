import { readContact } from "@finds/core/finds/contact";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { showError } from "@/components/ui/Toast";

const open = (link: string): void => void Linking.openURL(link).catch(showError);

export function ContactPreview({ contactJson }: { contactJson: string }): ReactNode {
  const { name, phones, emails } = readContact(contactJson);
  return (
    <Card padding="rows">
      {name ? <ListRow icon="person-outline" title={name} /> : null}
      {phones.map((phone, at) => (
        <ListRow
          key={at}
          icon="call-outline"
          title={phone}
          detail="Call"
          onPress={() => open(`tel:${phone.replace(/[^\d+]/g, "")}`)}
        />
      ))}
      {emails.map((email, at) => (
        <ListRow
          key={at}
          icon="mail-outline"
          title={email}
          detail="Write"
          onPress={() => open(`mailto:${encodeURIComponent(email).replace("%40", "@")}`)}
        />
      ))}
    </Card>
  );
}
