export { CustomEntriesScreen as default } from "@/src/lib/features/custom-entries/custom-entries-screen";
