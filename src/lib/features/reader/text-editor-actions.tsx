import type { ReactNode } from "react";
import { Button } from "@/src/lib/components/controls/button";
import { ButtonBar } from "@/src/lib/components/layout/button-bar";
import { useAdapters } from "@/src/lib/platform/adapters-context";
import { editReaderText, isReadableText, showReaderText } from "@/src/lib/stores/reader-store";
import { attemptAction, showSnackbar } from "@/src/lib/stores/snackbar-store";

const EXAMPLE_TEXT = `Frumatene mia avino malfermis la fenestron kaj ekvidis ĉielarkon super la tegmentoj.

“Vekiĝu, dormemuloj!” ŝi vokis. Ni rapide matenmanĝis, prenis la biciklojn kaj veturis al la lago, kie tri anasidetoj lernis naĝi.`;

export function TextEditorActions({ text }: { text: string }): ReactNode {
  const { sharing } = useAdapters();

  function pasteText(): void {
    void attemptAction("Couldn’t read the clipboard.", async () => {
      const pastedText = await sharing.readClipboard();
      if (pastedText.trim() === "") showSnackbar("There is no text to paste. Copy some first.");
      else showReaderText(pastedText);
    });
  }

  function clearText(): void {
    editReaderText("");
    showSnackbar("Text cleared", () => editReaderText(text));
  }

  return text === "" ? (
    <ButtonBar>
      <Button variant="tonal" label="Try a sample" onPress={() => showReaderText(EXAMPLE_TEXT)} />
      <Button icon="paste" label="Paste" onPress={pasteText} />
    </ButtonBar>
  ) : (
    <ButtonBar>
      <Button variant="tonal" label="Clear" onPress={clearText} />
      <Button
        label="Read"
        isDisabled={!isReadableText(text)}
        onPress={() => showReaderText(text)}
      />
    </ButtonBar>
  );
}
