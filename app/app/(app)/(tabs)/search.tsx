import type { ReactNode } from "react";
import { SearchScreen } from "@/components/search/SearchScreen";

export default function SearchRoute(): ReactNode {
  return <SearchScreen />;
}
