export { SharedTextScreen as default } from "@/src/lib/features/links/shared-text-screen";
