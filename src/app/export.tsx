export { ExportScreen as default } from "@/src/lib/features/backup/screens/export-screen";
