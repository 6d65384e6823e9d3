import truncate from "lodash/truncate";
import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";

const MAX_QUOTED_LENGTH = 24;

export function AddCustomEntryButton({
  text,
  onPress,
}: {
  text: string;
  onPress: () => void;
}): ReactNode {
  const label = `Add “${truncate(text, { length: MAX_QUOTED_LENGTH, omission: "…" })}” as a custom entry`;
  return <Button variant="tonal" icon="add" label={label} onPress={onPress} />;
}
