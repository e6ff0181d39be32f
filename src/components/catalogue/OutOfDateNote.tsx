import type { ReactNode } from "react";
import { useCatalogue, useCatalogueUpdate } from "@/hooks/useCatalogue";
import { Note } from "../ui/Note";
import { UpdateButton } from "./UpdateButton";

export function OutOfDateNote(): ReactNode {
  const { isOutOfDate } = useCatalogue();
  const update = useCatalogueUpdate();
  // After an update from here, its answer takes the note's place.
  if (!isOutOfDate)
    return (
      <Note
        tone="neutral"
        icon="cloud-done-outline"
        text={update.hasFailed ? undefined : update.message}
      />
    );
  return (
    <Note
      tone="caution"
      icon="time"
      title="This list may be out of date"
      text="It has not been updated for 30 days or more, so it may miss a recent recall."
    >
      <UpdateButton {...update} />
    </Note>
  );
}
