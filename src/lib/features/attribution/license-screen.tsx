import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import licenseList from "@/assets/generated/licenses.json";
import { AppText, SecondaryText } from "@/src/lib/components/app-text";
import { NotFoundScreen } from "@/src/lib/components/feedback/not-found-screen";
import { Card } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";

export function LicenseScreen({ packageName }: { packageName: string }): ReactNode {
  const licensedPackage = licenseList.packages.find(({ name }) => name === packageName);
  if (!licensedPackage) return <NotFoundScreen />;
  return (
    <StackScreen title="License">
      <PageScrollView contentContainerStyle={styles.spaced}>
        <Card color="accentSurface">
          <AppText role="heading" variant="barTitle">
            {packageName}
          </AppText>
          <SecondaryText>{licensedPackage.license}</SecondaryText>
        </Card>
        <Card style={styles.spaced}>
          {licensedPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} selectable variant="secondary">
              {licenseList.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </Card>
      </PageScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 12 },
});
