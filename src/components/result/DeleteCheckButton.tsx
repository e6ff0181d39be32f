import { useState, type ReactNode } from "react";
import { useDeleteCheck } from "@/hooks/useHistory";
import { goBack } from "../navigation/go-back";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { RoundButton } from "../ui/RoundButton";

export function DeleteCheckButton({ id }: { id: string }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useDeleteCheck(goBack);
  return (
    <>
      <RoundButton
        label="Delete from history"
        icon="trash-outline"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Delete this check?"
          text="It will be removed from the history on this phone."
          confirmLabel="Delete"
          error={deletion.error}
          onConfirm={() => deletion.run(id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
