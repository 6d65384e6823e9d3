export { ImportScreen as default } from "@/src/lib/features/backup/screens/import-screen";
