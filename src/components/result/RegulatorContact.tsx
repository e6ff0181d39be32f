import { useState, type ReactNode } from "react";
import { Text } from "react-native";
import { useRegulatorContact } from "@/hooks/useRegulatorContact";
import type { CheckResult } from "@/types/history";
import type { Regulator } from "@/utils/regulators";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

interface Props {
  regulator: Regulator;
  result: CheckResult;
}

export function RegulatorContact({ regulator, result }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { call, write, visit, error } = useRegulatorContact(result);
  const { name, covers, phone, email, site } = regulator;
  return (
    <>
      <ListRow
        title={`Contact ${name}`}
        caption={result.product ? "Report it or ask for advice" : `For ${covers.join(", ")}`}
        icon={phone ? "call-outline" : "chatbubble-outline"}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Text className="type-body text-muted">
            Each of these opens another app on your phone. Hakika sends nothing itself.
          </Text>
          <Note tone="danger" text={error} />
          {phone ? (
            <ListRow title="Call" caption={phone} icon="call-outline" onPress={() => call(phone)} />
          ) : null}
          {email ? (
            <ListRow
              title="Email the details"
              caption={email}
              icon="mail-outline"
              onPress={() => write(email)}
            />
          ) : null}
          <ListRow
            title="Open the website"
            caption={site}
            icon="globe-outline"
            onPress={() => visit(site)}
          />
        </Sheet>
      )}
    </>
  );
}
