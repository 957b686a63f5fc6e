import { readContact } from "@finds/core/finds/contact";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { showError } from "@/components/ui/Toast";

const open = (link: string): void => void Linking.openURL(link).catch(showError);

export function ContactPreview(props: { contactJson: string; title: string }): ReactNode {
  const { name, phones, emails } = readContact(props.contactJson);
  const otherName = name !== props.title && name;
  if (!otherName && phones.length + emails.length === 0) return null;
  return (
    <Card padding="rows">
      {otherName ? <ListRow icon="person-outline" title={otherName} /> : null}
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
