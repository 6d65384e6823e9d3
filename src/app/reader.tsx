export { ReaderScreen as default } from "@/src/lib/features/reader/reader-screen";
