import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import MarkdownDisplay, { type ASTNode, type RenderRules } from "react-native-markdown-display";
import { AppText, SecondaryText, StrongText } from "@/src/lib/components/app-text";
import { Card, RowGroup } from "@/src/lib/components/layout/card";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { PAGE_MARGIN } from "@/src/lib/theme/layout";
import { FONTS } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { MarkdownLink } from "./markdown-link";

/** The space between paragraphs, lists and whatever a page puts between them. */
export const BLOCK_GAP = 12;

function EmphasizedText({ children }: { children: ReactNode }): ReactNode {
  return <Text style={[styles.emphasis, { color: usePalette().text }]}>{children}</Text>;
}

function getPlainText(node: ASTNode): string {
  return node.type === "text" ? node.content : node.children.map(getPlainText).join("");
}

function findLink(node: ASTNode): ASTNode | undefined {
  return node.type === "link" ? node : node.children.map(findLink).find(Boolean);
}

function renderTextGroup(node: ASTNode, children: ReactNode[]): ReactNode {
  const breakIndex = node.children.findIndex(({ type }) => type === "softbreak");
  if (breakIndex < 0) return <AppText key={node.key}>{children}</AppText>;
  return (
    <View key={node.key} style={styles.lines}>
      <AppText>{children.slice(0, breakIndex)}</AppText>
      <SecondaryText>{children.slice(breakIndex + 1)}</SecondaryText>
    </View>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactNode {
  const link = findLink(node);
  if (link) {
    const href = String(link.attributes.href);
    return <MarkdownLink key={node.key} label={getPlainText(node)} href={href} />;
  }
  return (
    <View key={node.key} accessible style={styles.listItem}>
      {list?.type === "ordered_list" && (
        <AppText variant="bodyStrong" color="accent" style={styles.itemNumber}>
          {node.index + 1}
        </AppText>
      )}
      <View style={styles.itemContent}>{children}</View>
    </View>
  );
}

function renderList(node: ASTNode, children: ReactNode[]): ReactNode {
  return <RowGroup key={node.key}>{children}</RowGroup>;
}

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading1: (node) => (
    <AppText key={node.key} role="heading" variant="title" style={styles.headline}>
      {getPlainText(node)}
    </AppText>
  ),
  heading2: (node) => (
    <View key={node.key} style={styles.sectionHeading}>
      <SectionHeading title={getPlainText(node)} />
    </View>
  ),
  paragraph: (node, children, [parent]) => (
    <View key={node.key} style={parent?.type === "body" && styles.pageParagraph}>
      {children}
    </View>
  ),
  blockquote: (node, children) => (
    <Card key={node.key} color="accentSurface">
      {children}
    </Card>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  textgroup: renderTextGroup,
  text: (node) => node.content,
  strong: (node, children) => <StrongText key={node.key}>{children}</StrongText>,
  em: (node, children) => <EmphasizedText key={node.key}>{children}</EmphasizedText>,
};

/**
 * Renders bundled markdown with the app's components. A list is a group of rows, and a quote is a
 * tinted card. The text after a line break describes the line before it. A link belongs in a list
 * item, whose whole row becomes the touch target.
 */
export function MarkdownView({ markdown }: { markdown: string }): ReactNode {
  return <MarkdownDisplay rules={RENDER_RULES}>{markdown}</MarkdownDisplay>;
}

const styles = StyleSheet.create({
  body: { gap: BLOCK_GAP },
  headline: { paddingHorizontal: 4, marginBottom: -8 },
  // SectionHeading has its own spacing.
  sectionHeading: { marginVertical: -BLOCK_GAP },
  pageParagraph: { paddingHorizontal: 4 },
  lines: { gap: 2 },
  listItem: { flexDirection: "row", gap: 12, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12 },
  itemNumber: { fontVariant: ["tabular-nums"] },
  itemContent: { flex: 1 },
  emphasis: { fontFamily: FONTS.serifItalic },
});
