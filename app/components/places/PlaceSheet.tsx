import type { ReactNode } from "react";
import { Sheet } from "@/components/ui/Sheet";
import type { SheetProps } from "@/components/ui/SheetParts";
import { PlaceSearch } from "./PlaceSearch";
import type { PickedPlace } from "./PlaceSearch";

interface PlaceSheetProps extends Pick<SheetProps, "open" | "onClose"> {
  onPick: (place: PickedPlace) => void;
}

export function PlaceSheet({ onPick, ...sheet }: PlaceSheetProps): ReactNode {
  function pick(place: PickedPlace): void {
    onPick(place);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title="Where is it?" tall>
      <PlaceSearch onPick={pick} autoFocus />
    </Sheet>
  );
}
