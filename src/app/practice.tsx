export { PracticeScreen as default } from "@/src/lib/features/practice/practice-screen";
