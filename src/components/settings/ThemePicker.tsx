import type { ReactNode } from "react";
import { Text, View } from "react-native";
import type { ThemeChoice } from "@/theme/themes";
import { Touchable } from "../ui/Touchable";

const CHOICES: [ThemeChoice, string][] = [
  ["system", "System"],
  ["light", "Light"],
  ["dark", "Dark"],
];

interface Props {
  chosen: ThemeChoice;
  onChoose: (theme: ThemeChoice) => void;
}

export function ThemePicker({ chosen, onChoose }: Props): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Theme"
      className="flex-row flex-wrap rounded-control bg-chip p-1"
    >
      {CHOICES.map(([theme, label]) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === chosen}
          onPress={() => onChoose(theme)}
          className={`grow items-center justify-center rounded-tile px-2 ${theme === chosen ? "bg-primary" : "bg-chip"}`}
          style={{ minWidth: "33%" }}
        >
          <Text className={`type-strong ${theme === chosen ? "text-onPrimary" : "text-muted"}`}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
