import { MARKETS, type Market } from "@hakika/core/vocabulary";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { countryName } from "@/utils/names";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";

interface Props {
  title: string;
  chosen: Market;
  onChoose: (country: Market) => void;
  onClose: () => void;
}

export function CountrySheet({ title, chosen, onChoose, onClose }: Props): ReactNode {
  function choose(country: Market): void {
    onChoose(country);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card role="radiogroup" aria-label={title}>
        {MARKETS.map((country, index) => (
          <Touchable
            key={country}
            role="radio"
            aria-checked={country === chosen}
            onPress={() => choose(country)}
            className={`flex-row items-center gap-3 border-divider py-4 ${index > 0 ? "border-t" : ""}`}
          >
            <Text className="type-button flex-1 text-heading">{countryName(country)}</Text>
            <Icon
              name={country === chosen ? "checkmark-circle" : "ellipse-outline"}
              color={country === chosen ? "primary" : "outline"}
              size={22}
            />
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}
