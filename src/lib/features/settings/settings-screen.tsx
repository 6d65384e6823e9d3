import type { ReactNode } from "react";
import appConfig from "@/app.json";
import dictionaryManifest from "@/assets/generated/dictionary-manifest.json";
import { InfoRow, LinkRow } from "@/src/lib/components/controls/list-rows";
import { formatCount } from "@/src/lib/components/format-count";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { PreferenceSections } from "./preference-sections";

export function SettingsScreen(): ReactNode {
  const { openScreen } = useScreenNavigation();
  return (
    <StackScreen title="Settings">
      <PageScrollView>
        <PreferenceSections />
        <SectionHeading title="Your words" />
        <RowGroup>
          <LinkRow icon="export" label="Back up or export" onPress={() => openScreen("/export")} />
          <LinkRow icon="import" label="Restore or import" onPress={() => openScreen("/import")} />
        </RowGroup>
        <SectionHeading title="About" />
        <RowGroup>
          <LinkRow icon="guide" label="Guide" onPress={() => openScreen("/guide")} />
          <LinkRow
            icon="attribution"
            label="Attribution"
            onPress={() => openScreen("/attribution")}
          />
          <LinkRow icon="privacy" label="Privacy" onPress={() => openScreen("/privacy")} />
          <InfoRow icon="version" label="App version" value={appConfig.expo.version} />
          <InfoRow
            icon="dictionary"
            label="Dictionary version"
            value={String(dictionaryManifest.dataVersion)}
            description={formatCount(dictionaryManifest.entryCount, "entry", "entries")}
          />
        </RowGroup>
      </PageScrollView>
    </StackScreen>
  );
}
