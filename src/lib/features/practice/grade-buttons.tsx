import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/controls/touchable";
import type { PracticeSchedule } from "@/src/lib/database/user-data/favorite-queries";
import { RADII } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";
import { formatInterval } from "./schedule-labels";
import { applyGrade, GRADES, type Grade } from "./scheduler";

export const GRADE_BUTTON_HEIGHT = 60;

interface GradeButtonsProps {
  schedule: PracticeSchedule | null;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ schedule, onGrade }: GradeButtonsProps): ReactNode {
  const palette = usePalette();
  const [now] = useState(() => new Date());
  return (
    <View style={styles.buttons}>
      {GRADES.map((grade) => {
        const interval = formatInterval(applyGrade(schedule, grade, now).dueAt, now);
        const isUsualGrade = grade === "Good";
        const color = isUsualGrade ? "onAccent" : "accent";
        return (
          <Touchable
            key={grade}
            aria-label={`${grade}, next in ${interval}`}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              { backgroundColor: isUsualGrade ? palette.accent : palette.accentSurface },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {grade}
            </AppText>
            <AppText
              variant="caption"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 8 },
  button: {
    flex: 1,
    justifyContent: "center",
    minHeight: GRADE_BUTTON_HEIGHT,
    borderRadius: RADII.card,
  },
});
