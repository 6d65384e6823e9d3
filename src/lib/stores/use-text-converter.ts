import { useMemo } from "react";
import type { ConversionOptions } from "@/src/lib/esperanto/conversion";
import type { ConvertText } from "@/src/lib/esperanto/field-input";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { useRepositories } from "./repositories-context";
import { useSettings } from "./settings-store";

/** Returns the X and H conversion for a field, according to the user's setting. */
export function useTextConverter(context: ConversionOptions["context"]): ConvertText {
  const repositories = useRepositories();
  const conversion = useSettings((settings) => settings.conversion);
  return useMemo(
    () => createTextConverter(repositories, { conversion, context }),
    [repositories, conversion, context],
  );
}
