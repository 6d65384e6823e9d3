import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/src/lib/components/app-text";
import { useExclusiveAction } from "@/src/lib/components/hooks/use-exclusive-action";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { usePalette } from "@/src/lib/theme/use-palette";
import { EntryRow, type EntryRowProps } from "./entry-row";

const ACCESSIBILITY_ACTIONS = [{ name: "remove", label: "Remove" }];
/** How far the row must move to be removed. */
const SWIPE_THRESHOLD = 88;

interface RemovableEntryRowProps extends EntryRowProps {
  /** Resolves to whether the row was removed. */
  onRemove: () => Promise<boolean>;
}

function RemoveAction(): ReactNode {
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: usePalette().error }]}>
      <AppText variant="secondaryStrong" color="onError">
        Remove
      </AppText>
    </View>
  );
}

/** A row that a swipe to the left removes. Give it a `key`, or a recycled row stays swiped. */
export function RemovableEntryRow({
  onRemove,
  onOpen,
  ...rowProps
}: RemovableEntryRowProps): ReactNode {
  const palette = usePalette();
  const adapters = useAdapters();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  const removeRow = useExclusiveAction(async () => {
    adapters.triggerHaptic();
    if (!(await onRemove())) swipeableRef.current?.close();
  });

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => removeRow()}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
    >
      <EntryRow
        {...rowProps}
        onOpen={(entryRef) => {
          // A swipe with a mouse or trackpad ends in a press as well.
          if (!isSwiping.current) onOpen(entryRef);
        }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => removeRow()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: PAGE_MARGIN },
});
