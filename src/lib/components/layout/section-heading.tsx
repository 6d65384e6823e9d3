import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";

interface SectionHeadingProps {
  title: string;
  /** True directly below the top bar, where no section precedes it. */
  isFirst?: boolean;
}

export function SectionHeading({ title, isFirst }: SectionHeadingProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="heading"
      color="accent"
      style={[styles.heading, isFirst && styles.first]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20, paddingBottom: 8, paddingHorizontal: 4 },
  first: { paddingTop: 4 },
});
