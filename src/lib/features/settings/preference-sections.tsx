import capitalize from "lodash/capitalize";
import type { ReactNode } from "react";
import { SwitchRow } from "@/src/lib/components/controls/list-rows";
import { PickerRow } from "@/src/lib/components/controls/picker-row";
import { RowGroup } from "@/src/lib/components/layout/card";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { CONVERSION_SETTINGS, type ConversionSetting } from "@/src/lib/esperanto/conversion";
import { SEARCH_MODE_LABELS, SEARCH_MODES, type SearchMode } from "@/src/lib/search/search-query";
import { selectSearchMode } from "@/src/lib/stores/search-store";
import { SETTING_LABELS, THEME_SETTINGS } from "@/src/lib/stores/settings";
import { useChangeSettings, useSettings } from "@/src/lib/stores/settings-store";

const MODE_DESCRIPTIONS: Record<SearchMode, string> = {
  merged: "Searches both languages at once",
  eo_en: "Searches Esperanto words only",
  en_eo: "Searches English meanings only",
};

const CONVERSION_LABELS: Record<ConversionSetting, string> = {
  auto: "Auto X+H",
  x: "X only",
  h: "H only",
  off: "Off",
};

const CONVERSION_DESCRIPTIONS: Record<ConversionSetting, string> = {
  auto: "cx and ch become ĉ; English words stay intact",
  x: "cx always becomes ĉ",
  h: "ch always becomes ĉ",
  off: "Text stays as you type it",
};

export function PreferenceSections(): ReactNode {
  const settings = useSettings();
  const changeSettings = useChangeSettings();

  async function changeDefaultMode(defaultMode: SearchMode): Promise<void> {
    if (await changeSettings({ defaultMode })) selectSearchMode(null);
  }

  return (
    <>
      <SectionHeading title="Appearance" isFirst />
      <RowGroup>
        <PickerRow
          icon="theme"
          label={SETTING_LABELS.theme}
          values={THEME_SETTINGS}
          getValueLabel={capitalize}
          selectedValue={settings.theme}
          onSelect={(theme) => void changeSettings({ theme })}
        />
        <SwitchRow
          icon="morphemeColors"
          label={SETTING_LABELS.morphemeColors}
          isChecked={settings.morphemeColors}
          onPress={() => void changeSettings({ morphemeColors: !settings.morphemeColors })}
        />
      </RowGroup>
      <SectionHeading title="Search" />
      <RowGroup>
        <PickerRow
          icon="searchMode"
          label={SETTING_LABELS.defaultMode}
          values={SEARCH_MODES}
          getValueLabel={(mode) => SEARCH_MODE_LABELS[mode]}
          descriptions={MODE_DESCRIPTIONS}
          selectedValue={settings.defaultMode}
          onSelect={(mode) => void changeDefaultMode(mode)}
        />
        <PickerRow
          icon="conversion"
          label={SETTING_LABELS.conversion}
          values={CONVERSION_SETTINGS}
          getValueLabel={(conversion) => CONVERSION_LABELS[conversion]}
          descriptions={CONVERSION_DESCRIPTIONS}
          selectedValue={settings.conversion}
          onSelect={(conversion) => void changeSettings({ conversion })}
        />
        <SwitchRow
          icon="history"
          label={SETTING_LABELS.historyEnabled}
          isChecked={settings.historyEnabled}
          onPress={() => void changeSettings({ historyEnabled: !settings.historyEnabled })}
        />
      </RowGroup>
    </>
  );
}
