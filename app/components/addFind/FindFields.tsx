import { space } from "@finds/core/look/tokens";
import { useState } from "react";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FormField } from "@/components/ui/TextField";
import { ContactFields } from "./ContactFields";
import { enter } from "./findForm";
import type { FindForm } from "./findForm";
import { LinkField, PictureField } from "./LinkFields";
import { PlaceFields } from "./PlaceFields";
import type { LinkDetails } from "./useLinkDetails";

interface FindFieldsProps {
  form: FindForm;
  link: LinkDetails;
  /** Where it is saved, shown right under the title. */
  children: ReactNode;
}

const WEB_TYPES = [
  { value: "link", label: "Link" },
  { value: "product", label: "Product" },
] as const;

/** Everything about a find but its file, for adding and editing alike. */
export function FindFields({ form, link, children }: FindFieldsProps): ReactNode {
  const { control, formState } = form;
  const [type, ...names] = useWatch({
    control,
    name: ["type", "placeName", "contactName", "fileName"],
  });
  const opened = formState.defaultValues;
  const isWebPage = type === "link" || type === "product";
  const [isPriced, setPriced] = useState(Boolean(opened?.price || opened?.brand));
  return (
    <>
      {isWebPage && (
        <LinkField form={form} details={link} autoFocus={!opened?.url && !opened?.title} />
      )}
      {(type === "place" || opened?.position) && <PlaceFields form={form} />}
      {type === "contact" && <ContactFields form={form} />}
      <FormField control={control} name="title" label="Title" placeholder={names.find(Boolean)} />
      {children}
      {isWebPage || isPriced ? (
        <>
          <View style={styles.row}>
            <FormField
              control={control}
              name="price"
              label="Price"
              inputMode="decimal"
              style={styles.price}
            />
            <FormField
              control={control}
              name="currency"
              label="Currency"
              autoCapitalize="characters"
              autoCorrect={false}
              style={styles.currency}
            />
          </View>
          <FormField control={control} name="brand" label="Brand" />
        </>
      ) : (
        <Button
          variant="plain"
          icon="add"
          label="Price and brand"
          style={styles.more}
          onPress={() => setPriced(true)}
        />
      )}
      <FormField control={control} name="note" label="Note" multiline />
      <FormField
        control={control}
        name="tags"
        label="Tags"
        hint="Separate them with commas."
        autoCapitalize="none"
      />
      {!isWebPage && (type === "place" || Boolean(opened?.url)) && (
        <LinkField form={form} details={link} autoFocus={false} />
      )}
      {(isWebPage || Boolean(opened?.imageUrl)) && <PictureField form={form} />}
      {isWebPage && (
        <SegmentedControl
          showLabel
          label="Type"
          options={WEB_TYPES}
          value={type}
          onChange={(value) => enter(form, { type: value })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  more: { alignSelf: "flex-start", marginVertical: -space.sm },
  price: { flex: 2 },
  currency: { flex: 1 },
});
