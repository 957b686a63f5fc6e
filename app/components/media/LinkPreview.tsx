import { readableDomain } from "@finds/core/links/readableDomain";
import { space } from "@finds/core/look/tokens";
import type { Find } from "@finds/core/records/types";
import { useState } from "react";
import type { ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { PageView } from "@/platform/viewers";
import { WidePicture } from "./WidePicture";

const PAGE_HEIGHT = 440;

/** The page loads only when asked for, so that a site can't see who in a group looked at a find. */
export function LinkPreview({ find, url }: { find: Find; url: string }): ReactNode {
  const [showsPage, setShowsPage] = useState(false);
  const site = readableDomain(find.domain ?? "");
  return (
    <Card padding="none">
      {showsPage ? (
        <>
          <PageView url={url} height={PAGE_HEIGHT} />
          <Text variant="caption" color="quietText" centered style={styles.hint}>
            Nothing there? The site may be out of reach, or may not allow previews.
          </Text>
        </>
      ) : (
        <WidePicture sources={[find.imageUrl]} label={find.title} />
      )}
      <View style={styles.actions}>
        <ListRow
          icon="open-outline"
          title={site}
          aria-label={`Open ${site}`}
          onPress={() => Linking.openURL(url).catch(showError)}
          trailing={
            <Button
              variant="plain"
              label={showsPage ? "Hide preview" : "Preview"}
              onPress={() => setShowsPage(!showsPage)}
            />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingTop: space.sm },
  actions: { paddingHorizontal: space.lg },
});
