export { PrivacyScreen as default } from "@/src/lib/features/attribution/privacy-screen";
