export { GuideScreen as default } from "@/src/lib/features/guide/guide-screen";
