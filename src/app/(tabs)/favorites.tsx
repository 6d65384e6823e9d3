export { FavoritesScreen as default } from "@/src/lib/features/favorites/favorites-screen";
