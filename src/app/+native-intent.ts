export { redirectSystemPath } from "@/src/lib/features/links/redirect-system-path";
