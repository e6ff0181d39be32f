import type { ReactNode } from "react";
import { BarcodeForm } from "@/components/manual-entry/BarcodeForm";
import { SubHeader } from "@/components/navigation/Headers";
import { FullScreen, ScrollBody } from "@/components/ui/Screen";

export default function ManualEntryRoute(): ReactNode {
  return (
    <FullScreen>
      <SubHeader title="Type barcode" isModal />
      <ScrollBody>
        <BarcodeForm />
      </ScrollBody>
    </FullScreen>
  );
}
