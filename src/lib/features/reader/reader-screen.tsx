import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { StackScreen } from "@/src/lib/components/layout/stack-screen";
import { editReaderText, useReaderStore } from "@/src/lib/stores/reader-store";
import { ReadingView } from "./reading-view";
import { TextEditor } from "./text-editor";
import { TextEditorActions } from "./text-editor-actions";

export function ReaderScreen(): ReactNode {
  const { text, isEditing } = useReaderStore();
  return isEditing ? (
    <StackScreen title="Reader" avoidsKeyboard footer={<TextEditorActions text={text} />}>
      <TextEditor text={text} />
    </StackScreen>
  ) : (
    <StackScreen
      title="Reader"
      avoidsKeyboard
      actions={<Button variant="bar" label="Edit" onPress={() => editReaderText(text)} />}
    >
      <ReadingView key={text} text={text} />
    </StackScreen>
  );
}
