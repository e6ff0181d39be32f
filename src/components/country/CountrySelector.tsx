import { useState, type ReactNode } from "react";
import { Text, View } from "react-native";
import { usePreferences } from "@/hooks/usePreferences";
import { countryName } from "@/utils/names";
import { RAISED } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Note } from "../ui/Note";
import { Touchable } from "../ui/Touchable";
import { CountrySheet } from "./CountrySheet";

export function CountrySelector(): ReactNode {
  const { lastCountryUsed, setCurrentCountry, error } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const name = countryName(lastCountryUsed);
  return (
    <>
      <Touchable
        aria-label={`Country: ${name}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className={`flex-row items-center gap-1.5 rounded-pill px-4 ${RAISED}`}
      >
        <Icon name="location-outline" color="heading" size={17} />
        <Text className="type-strong text-heading">{name}</Text>
        <Icon name="chevron-down" color="heading" size={17} />
      </Touchable>
      {error ? (
        <View className="w-full py-2">
          <Note tone="danger" text={error} />
        </View>
      ) : null}
      {isOpen && (
        <CountrySheet
          title="Where are you buying?"
          chosen={lastCountryUsed}
          onChoose={setCurrentCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
