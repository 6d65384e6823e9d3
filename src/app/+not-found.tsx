export { NotFoundScreen as default } from "@/src/lib/features/shell/not-found-screen";
