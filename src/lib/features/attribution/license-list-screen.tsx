import type { ReactNode } from "react";
import licenseList from "@/assets/generated/licenses.json";
import { LinkRow } from "@/src/lib/components/controls/list-rows";
import { formatCount } from "@/src/lib/components/format-count";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { GroupedList } from "@/src/lib/components/layout/grouped-list";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";

const SECTIONS = [
  { title: formatCount(licenseList.packages.length, "package"), items: licenseList.packages },
];

export function LicenseListScreen(): ReactNode {
  const { openScreen } = useScreenNavigation();
  return (
    <StackScreen title="Open-source licenses">
      <GroupedList
        sections={SECTIONS}
        getItemKey={({ name }) => name}
        renderItem={({ name: packageName, license }) => (
          <LinkRow
            label={packageName}
            description={license}
            onPress={() =>
              openScreen({ pathname: "/attribution/license", params: { packageName } })
            }
          />
        )}
      />
    </StackScreen>
  );
}
