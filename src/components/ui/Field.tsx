import type { ReactNode } from "react";
import { Text, TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon } from "./Icon";

interface Props extends TextInputProps {
  label: string;
  hint: string;
  error?: string;
}

export function Field({ label, hint, error, className = "", ...props }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-2.5">
      <Text aria-hidden className="type-eyebrow text-muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        className={`min-h-15 rounded-control border-2 pl-2.5 pr-2.5 text-heading outline-none ${error ? "border-danger" : "border-outline focus:border-primary"} ${className}`}
        {...props}
      />
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" color="danger" size={18} />
          <Text className="type-label flex-1 text-danger">{error}</Text>
        </View>
      ) : (
        <Text className="type-caption text-muted">{hint}</Text>
      )}
    </View>
  );
}
