export { TabLayout as default } from "@/src/lib/features/shell/tab-layout";
