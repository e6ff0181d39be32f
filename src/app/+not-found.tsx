import type { ReactNode } from "react";
import { NotFound } from "@/components/navigation/NotFound";

export default function NotFoundRoute(): ReactNode {
  return <NotFound text="Hakika has no screen at this address." />;
}
