import { createListeners } from "@finds/core/listeners";
import { radius, space } from "@finds/core/look/tokens";
import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps, BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import type { ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/context/theme";
import { SheetHeader, sheetStyles } from "./SheetParts";
import type { SheetProps } from "./SheetParts";

const FULL_HEIGHT = ["100%"];

export function Sheet(props: SheetProps): ReactNode {
  return props.open && <OpenSheet {...props} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

interface FooterSlot {
  fill(content: ReactNode): void;
  Footer: (position: BottomSheetFooterProps) => ReactNode;
}

/** The library takes a component, and a new one on each render would drop presses and focus. */
function createFooterSlot(): FooterSlot {
  const changed = createListeners();
  let current: ReactNode;
  return {
    fill(content) {
      current = content;
      changed.emit();
    },
    Footer: function Footer(position) {
      const content = useSyncExternalStore(changed.subscribe, () => current);
      return <BottomSheetFooter {...position}>{content}</BottomSheetFooter>;
    },
  };
}

/** Unmounting slides it away: the library keeps its content until the animation ends. */
function OpenSheet({ onClose, title, footer, tall, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const closeFromBackButton = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      closeFromBackButton();
      return true;
    });
    return () => backButton.remove();
  }, []);

  const aboveHomeBar = { paddingBottom: insets.bottom + space.lg };
  const [slot] = useState(createFooterSlot);
  useLayoutEffect(() => {
    const look = [sheetStyles.footer, aboveHomeBar, { backgroundColor: colors.surface }];
    slot.fill(<View style={look}>{footer}</View>);
  });

  return (
    <BottomSheetModal
      ref={modal}
      // This also fires after an unmount, when `onClose` could shut the next sheet.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + space.xl}
      enableDynamicSizing={!tall}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      keyboardBlurBehavior="restore"
      // Otherwise VoiceOver reads the sheet as one element and can't reach its controls.
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radius.sheet }}
      handleStyle={{ paddingBottom: 0 }}
      handleIndicatorStyle={{ backgroundColor: colors.fieldOutline }}
      footerComponent={footer ? slot.Footer : undefined}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={Boolean(footer)}
      >
        <SheetHeader title={title} onClose={onClose} />
        <View style={[sheetStyles.body, !footer && aboveHomeBar]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
