// Relative to the project root, which is the working directory of every npm script.
export const DATA_DIRECTORY = "data";
export const GENERATED_DIRECTORY = "assets/generated";
export const DICTIONARY_PATH = `${GENERATED_DIRECTORY}/dictionary.db`;
export const DICTIONARY_MANIFEST_PATH = `${GENERATED_DIRECTORY}/dictionary-manifest.json`;
