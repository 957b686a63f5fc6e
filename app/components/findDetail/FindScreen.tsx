import type { FindDetail } from "@finds/core/device/reads/finds";
import { space } from "@finds/core/look/tokens";
import { formatPrice } from "@finds/core/money/prices";
import type { Find } from "@finds/core/records/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CommentThread } from "@/components/chat/CommentThread";
import { LinkedText } from "@/components/chat/LinkedText";
import { UseInEventButton } from "@/components/events/UseInEventButton";
import { FIND_KINDS } from "@/components/finds/findKinds";
import { RetryUploadButton, StatusBadge, useFindStatus } from "@/components/finds/FindStatus";
import { PlaceMap } from "@/components/map/PlaceMap";
import { ContactPreview } from "@/components/media/ContactPreview";
import { FilePreview } from "@/components/media/FilePreview";
import { LinkPreview } from "@/components/media/LinkPreview";
import { WidePicture } from "@/components/media/WidePicture";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { FindMenu } from "./FindMenu";
import { FindOrigin } from "./FindOrigin";
import { ReactionsBar } from "./ReactionsBar";

function Heading({ find }: { find: Find }): ReactNode {
  const { priceMinor, currency, brand, placeName, title, tags, fileId } = find;
  const status = useFindStatus(find);
  const about = [brand, placeName !== title && placeName].filter(Boolean).join(" · ");
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {title}
      </Text>
      {priceMinor !== null && currency !== null && (
        <Text variant="heading" color="accentText">
          {formatPrice(priceMinor, currency)}
        </Text>
      )}
      {about ? <Text color="quietText">{about}</Text> : null}
      {tags.length > 0 && (
        <Text variant="caption" color="quietText">
          {tags.map((tag) => `#${tag}`).join("  ")}
        </Text>
      )}
      {status !== "synced" && (
        <View style={styles.status}>
          <View>
            <StatusBadge find={find} status={status} />
          </View>
          {status === "failed" && fileId && <RetryUploadButton fileId={fileId} />}
        </View>
      )}
    </View>
  );
}

export function FindScreen(detail: FindDetail): ReactNode {
  const { find, file, groupName } = detail;
  const { url, lat, lng, contactJson, note } = find;
  const map = lat !== null && lng !== null && <PlaceMap position={{ lat, lng }} />;
  const isPlace = find.type === "place";
  return (
    <Screen
      scroll
      title={FIND_KINDS[find.type].label}
      subtitle={groupName}
      actions={<FindMenu {...detail} />}
    >
      {isPlace && map}
      {file && <FilePreview key={file.id} file={file} title={find.title} />}
      {url !== null && <LinkPreview find={find} url={url} />}
      {url === null && !file && !isPlace && find.imageUrl && (
        <Card padding="none">
          <WidePicture sources={[find.imageUrl]} label={find.title} />
        </Card>
      )}
      <Heading find={find} />
      {note !== null && <LinkedText text={note} />}
      {contactJson !== null && <ContactPreview contactJson={contactJson} title={find.title} />}
      <ReactionsBar findId={find.id} />
      {!isPlace && map}
      <FindOrigin {...detail} />
      <UseInEventButton find={find} />
      <CommentThread groupId={find.groupId} findId={find.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  status: { flexDirection: "row", alignItems: "center" },
});
