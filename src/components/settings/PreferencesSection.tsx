import { useState, type ReactNode } from "react";
import { Text, View } from "react-native";
import { usePreferences } from "@/hooks/usePreferences";
import type { IconName } from "@/theme/fonts";
import { countryName } from "@/utils/names";
import { CountrySheet } from "../country/CountrySheet";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Icon } from "../ui/Icon";
import { Note } from "../ui/Note";
import { Touchable } from "../ui/Touchable";
import { ThemePicker } from "./ThemePicker";

const ROW = "flex-row items-center gap-3 py-3.5";

function Preference({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  return (
    <>
      <Icon name={icon} color="text" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text className="type-strong shrink text-text">{label}</Text>
        <Text className="type-body text-muted">{value}</Text>
      </View>
    </>
  );
}

export function PreferencesSection(): ReactNode {
  const { theme, country, error, setTheme, setDefaultCountry } = usePreferences();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Heading size="eyebrow">Theme</Heading>
      <ThemePicker chosen={theme} onChoose={setTheme} />
      <Card>
        <Touchable aria-expanded={isChoosing} onPress={() => setIsChoosing(true)} className={ROW}>
          <Preference
            icon="location-outline"
            label="Default country"
            value={countryName(country)}
          />
          <Icon name="chevron-forward" color="muted" size={16} />
        </Touchable>
        <View accessible className={`border-t border-divider ${ROW}`}>
          <Preference icon="language-outline" label="Language" value="English" />
        </View>
      </Card>
      <Note tone="danger" text={error} />
      {isChoosing && (
        <CountrySheet
          title="Default country"
          chosen={country}
          onChoose={setDefaultCountry}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
