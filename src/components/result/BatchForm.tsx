import type { ReactNode } from "react";
import { useBatchEntry } from "@/hooks/useBatchEntry";
import type { Code } from "@/types/history";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";

export function BatchForm({ code }: { code: Code }): ReactNode {
  const { text, error, change, submit } = useBatchEntry(code);
  return (
    <Card className="gap-3 py-4">
      <Field
        label="Batch number"
        hint="Type what follows “Batch”, “Lot” or “B. No.”"
        error={error}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        className="type-field"
      />
      <Button label="Check batch" icon="search-outline" variant="outline" onPress={submit} />
    </Card>
  );
}
