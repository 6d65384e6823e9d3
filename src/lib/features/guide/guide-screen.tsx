import { Fragment, type ReactNode } from "react";
import { LinkRow } from "@/src/lib/components/controls/list-rows";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { GUIDE_SECTIONS } from "./guide-sections";

export function GuideScreen(): ReactNode {
  const { openScreen } = useScreenNavigation();
  return (
    <StackScreen title="Guide">
      <PageScrollView>
        {GUIDE_SECTIONS.map((section, index) => (
          <Fragment key={section.title}>
            <SectionHeading title={section.title} isFirst={index === 0} />
            <RowGroup>
              {section.pages.map(({ id: pageId, icon, title, description }) => (
                <LinkRow
                  key={pageId}
                  icon={icon}
                  label={title}
                  description={description}
                  onPress={() => openScreen({ pathname: "/guide/[pageId]", params: { pageId } })}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </PageScrollView>
    </StackScreen>
  );
}
