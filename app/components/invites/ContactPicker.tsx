import { fold } from "@finds/core/search/text/fold";
import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { HAS_ADDRESS_BOOK, readAddressBook } from "@/platform/addressBook";
import type { Invitee } from "./invitee";

interface ContactPickerProps {
  picked: Invitee[];
  onChange: (picked: Invitee[]) => void;
  /** The way forward when contacts are refused, or there are none to ask for. */
  fallback?: ReactNode;
}

const SHOWN_CONTACTS = 60;

export function ContactPicker({ picked, onChange, fallback }: ContactPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const contacts = useMutation({
    mutationFn: readAddressBook,
    onSuccess: (book) => setOpen(book !== null),
  });
  const close = (): void => setOpen(false);

  if (!HAS_ADDRESS_BOOK) return fallback;
  return (
    <>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Pick from contacts"
        busy={contacts.isPending}
        onPress={() => contacts.mutate()}
      />
      <ErrorBanner error={contacts.error} />
      {contacts.data === null && (
        <>
          <Banner
            message="Finds can't see your contacts. An invite link works without them."
            action={{ label: "Settings", onPress: () => void Linking.openSettings() }}
          />
          {fallback}
        </>
      )}
      <Sheet
        tall
        open={isOpen}
        onClose={close}
        title="Pick people"
        footer={<Button label="Done" onPress={close} />}
      >
        <ContactList contacts={contacts.data ?? []} picked={picked} onChange={onChange} />
      </Sheet>
    </>
  );
}

function ContactList(props: ContactPickerProps & { contacts: Invitee[] }): ReactNode {
  const { contacts, picked, onChange } = props;
  const [typed, setTyped] = useState("");
  const folded = useMemo(() => contacts.map((it) => fold(`${it.name} ${it.address}`)), [contacts]);
  const wanted = fold(typed.trim());
  const matches = contacts.filter((_, index) => folded[index]?.includes(wanted));
  return (
    <>
      <TextField
        label="Search contacts"
        placeholder="Search contacts"
        hideLabel
        rounded
        icon="search"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <View>
        {matches.slice(0, SHOWN_CONTACTS).map((contact) => {
          const others = picked.filter(({ id }) => id !== contact.id);
          const checked = others.length < picked.length;
          return (
            <ListRow
              key={contact.id}
              leading={<Avatar person={{ displayName: contact.name }} />}
              title={contact.name}
              detail={contact.address}
              checked={checked}
              onPress={() => onChange(checked ? others : [...picked, contact])}
            />
          );
        })}
      </View>
      <Text color="quietText" centered>
        {matches.length === 0 && "No contact with a number or an email address matches."}
        {matches.length > SHOWN_CONTACTS &&
          `Search to see ${matches.length - SHOWN_CONTACTS} more.`}
      </Text>
    </>
  );
}
