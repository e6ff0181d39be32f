import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "@/context/ThemeContext";
import { useTextWidth } from "@/hooks/useTextWidth";
import { RAISED } from "./Card";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const MAX_LENGTH = 200;
const ROOM_FOR_LABEL = 300;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const hasRoom = useTextWidth() >= ROOM_FOR_LABEL;
  return (
    <View className={`mx-5.5 justify-center rounded-control ${RAISED}`}>
      <View className="absolute left-4">
        <Icon name="search-outline" color="muted" />
      </View>
      <TextInput
        aria-label={label}
        placeholder={hasRoom ? label : "Search"}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        className={`type-field relative min-h-13 rounded-control pl-12 text-text web:text-ellipsis web:outline-primary ${value ? "pr-12" : "pr-2"}`}
      />
      {value ? (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange("")}
          className="absolute right-0 items-center justify-center"
        >
          <Icon name="close-circle" color="muted" />
        </Touchable>
      ) : null}
    </View>
  );
}
