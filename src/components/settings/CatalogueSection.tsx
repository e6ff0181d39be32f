import type { ReactNode } from "react";
import { useSettings } from "@/context/SettingsContext";
import { useCatalogue, useCatalogueUpdate } from "@/hooks/useCatalogue";
import { useToday } from "@/hooks/useToday";
import { formatDate, formatMoment } from "@/utils/dates";
import { formatNumber } from "@/utils/names";
import { UpdateButton } from "../catalogue/UpdateButton";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Heading } from "../ui/Heading";

export function CatalogueSection(): ReactNode {
  const { stored, error } = useCatalogue();
  const { lastCheckedAt } = useSettings();
  const update = useCatalogueUpdate();
  const today = useToday();
  return (
    <>
      <Heading size="eyebrow">Catalogue</Heading>
      <Card className="pb-4 pt-1.5">
        {stored ? (
          <>
            <DetailRow label="Version" value={String(stored.version)} isFirst />
            <DetailRow label="Products" value={formatNumber(stored.productCount)} />
            <DetailRow label="Last update" value={formatDate(stored.updatedAt)} />
            <DetailRow
              label="Last checked"
              value={lastCheckedAt ? formatMoment(lastCheckedAt, today) : "Not yet"}
            />
          </>
        ) : (
          <DetailRow label="Status" value={error ? "Catalogue not loaded" : "Loading…"} isFirst />
        )}
        <UpdateButton {...update} />
      </Card>
    </>
  );
}
