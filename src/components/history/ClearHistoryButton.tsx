import { useState, type ReactNode } from "react";
import { useClearHistory } from "@/hooks/useHistory";
import type { IconName } from "@/theme/fonts";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";

interface Props {
  icon?: IconName;
  onCleared?: () => void;
}

export function ClearHistoryButton({ icon, onCleared }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const clearing = useClearHistory(() => {
    setIsAsking(false);
    onCleared?.();
  });
  return (
    <>
      <Button
        label="Clear history"
        icon={icon}
        variant="plainDanger"
        className="shrink"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Clear history?"
          text="This deletes every check from this phone and cannot be undone. Hakika can then no longer warn you if one of those products is withdrawn."
          confirmLabel="Clear all"
          error={clearing.error}
          onConfirm={clearing.run}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
