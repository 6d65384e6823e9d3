export { SearchScreen as default } from "@/src/lib/features/search/search-screen";
