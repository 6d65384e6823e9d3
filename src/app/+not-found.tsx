export { NotFoundScreen as default } from "@/src/lib/components/feedback/not-found-screen";
