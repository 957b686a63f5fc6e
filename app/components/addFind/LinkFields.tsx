import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Picture } from "@/components/finds/FindPicture";
import { FormField } from "@/components/ui/TextField";
import { useTheme } from "@/context/theme";
import type { FindForm } from "./findForm";
import type { LinkDetails } from "./useLinkDetails";

const HINTS: Record<LinkDetails["state"], string | undefined> = {
  none: "Paste an address, and its title, picture and price fill in.",
  reading: "Reading the page…",
  read: undefined,
  unreadable: "That page couldn't be read. You can save it as it is.",
  offline: "You can save it now. Its details fill in when the server answers.",
};

const ADDRESS = { inputMode: "url", autoCapitalize: "none", autoCorrect: false } as const;

export function LinkField(props: {
  form: FindForm;
  details: LinkDetails;
  autoFocus: boolean;
}): ReactNode {
  const { form, details, autoFocus } = props;
  const { colors } = useTheme();
  return (
    <FormField
      control={form.control}
      name="url"
      label="Link"
      placeholder="https://"
      autoFocus={autoFocus}
      hint={details.state === "none" && !autoFocus ? undefined : HINTS[details.state]}
      trailing={
        details.state === "reading" && <ActivityIndicator aria-hidden color={colors.accentText} />
      }
      {...ADDRESS}
    />
  );
}

export function PictureField({ form: { control } }: { form: FindForm }): ReactNode {
  const [type, imageUrl] = useWatch({ control, name: ["type", "imageUrl"] });
  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name="imageUrl"
        label="Picture address"
        style={styles.wide}
        {...ADDRESS}
      />
      {/^https?:\/\/./.test(imageUrl) && <Picture type={type} uri={imageUrl} size={72} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  wide: { flex: 1 },
});
