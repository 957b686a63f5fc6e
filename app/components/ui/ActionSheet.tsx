import type { ReactNode } from "react";
import { View } from "react-native";
import { tick } from "@/platform/haptics";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./SheetParts";

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  /** Makes the row one of several choices, ticked when true. */
  selected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, "open" | "onClose" | "title"> {
  /** False entries are left out, so `isOwner && {…}` works. */
  actions: (SheetAction | false)[];
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...row }) => (
            <ListRow
              key={label}
              title={label}
              {...row}
              onPress={() => {
                tick();
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
