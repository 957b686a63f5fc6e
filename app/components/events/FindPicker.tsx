import { readableDomain } from "@finds/core/links/readableDomain";
import { formatPrice } from "@finds/core/money/prices";
import type { Find } from "@finds/core/records/types";
import { SEARCH_LIMITS } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FindPicture } from "@/components/finds/FindPicture";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { tick } from "@/platform/haptics";

interface FindChoicesProps {
  groupId: string;
  chosenIds: readonly string[];
  onToggle: (findId: string, isChosen: boolean) => void;
}

const SHOWN = 30;

export function findDetail(find: Find): string {
  const { title, priceMinor, currency, placeName, brand, domain } = find;
  const price = priceMinor !== null && currency !== null && formatPrice(priceMinor, currency);
  return [price, placeName !== title && placeName, brand ?? (domain && readableDomain(domain))]
    .filter(Boolean)
    .join(" · ");
}

export function FindPicker({
  open,
  onClose,
  ...choices
}: FindChoicesProps & { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Attach finds"
      tall
      footer={<Button label="Done" onPress={onClose} />}
    >
      <FindChoices {...choices} />
    </Sheet>
  );
}

function FindChoices({ groupId, chosenIds, onToggle }: FindChoicesProps): ReactNode {
  const [text, setText] = useState("");
  const { data, error } = useLocalQuery(
    ["findChoices", groupId, text],
    ["finds", "messages", "files"],
    ({ db, userId }) => search(db, userId, { groupIds: [groupId], text, limit: SHOWN }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return (
    <>
      <TextField
        label="Search this group's finds"
        placeholder="Search this group's finds"
        hideLabel
        rounded
        icon="search"
        maxLength={SEARCH_LIMITS.text}
        value={text}
        onChangeText={setText}
      />
      <ErrorBanner error={error} />
      {data?.correctedText ? (
        <Text variant="caption" color="quietText">
          Showing finds for “{data.correctedText}”
        </Text>
      ) : null}
      <View>
        {data?.hits.map(({ find }) => (
          <ListRow
            key={find.id}
            leading={<FindPicture find={find} size={44} />}
            title={find.title}
            detail={findDetail(find)}
            checked={chosenIds.includes(find.id)}
            onPress={() => {
              tick();
              onToggle(find.id, !chosenIds.includes(find.id));
            }}
          />
        ))}
      </View>
      {data?.total === 0 && (
        <Text role="status" color="quietText">
          {text.trim()
            ? "No finds match. Try fewer words."
            : "This group has no finds yet. Add some first."}
        </Text>
      )}
      {data && data.total > SHOWN && (
        <Text variant="caption" color="quietText">
          The first {SHOWN} of {data.total}. Type to find the others.
        </Text>
      )}
    </>
  );
}
