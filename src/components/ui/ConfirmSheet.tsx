import type { ReactNode } from "react";
import { Text } from "react-native";
import { Button } from "./Button";
import { Note } from "./Note";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  error,
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text className="type-body text-muted">{text}</Text>
      <Note tone="danger" text={error} />
      <Button label={confirmLabel} icon="trash-outline" variant="danger" onPress={onConfirm} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
