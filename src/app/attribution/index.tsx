export { AttributionScreen as default } from "@/src/lib/features/attribution/attribution-screen";
