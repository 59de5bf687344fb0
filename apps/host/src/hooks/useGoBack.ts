import { useRouter, type Href } from "expo-router";

/** Returns a function that goes back, or to `parentRoute` if a link opened this screen directly. */
export function useGoBack(parentRoute: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parentRoute));
}
