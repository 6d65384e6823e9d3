export { LicenseListScreen as default } from "@/src/lib/features/attribution/license-list-screen";
