import type { ReactNode } from "react";
import { Text, useWindowDimensions, View } from "react-native";
import { useManualEntry } from "@/hooks/useManualEntry";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Icon } from "../ui/Icon";
import { Note } from "../ui/Note";

// On a shorter screen the picture would push Check behind the keyboard.
const ROOM_FOR_PICTURE = 760;
// The digits are large already, and all thirteen must stay in view together.
const DIGITS_MAX_SCALE = 1;

export function BarcodeForm(): ReactNode {
  const { text, isValid, error, hint, failure, change, finishTyping, submit } = useManualEntry();
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      {height / fontScale >= ROOM_FOR_PICTURE && (
        <View className="mt-4 size-18 items-center justify-center self-center rounded-card bg-primary">
          <Icon name="keypad" color="onPrimary" size={32} />
        </View>
      )}
      <Text className="type-body text-center text-muted">
        Type the digits printed under the bars.
      </Text>
      <Card className="py-4">
        <Field
          label="Barcode number"
          hint={hint}
          error={error}
          value={text}
          onChangeText={change}
          onBlur={finishTyping}
          onSubmitEditing={submit}
          inputMode="numeric"
          autoFocus
          maxFontSizeMultiplier={DIGITS_MAX_SCALE}
          className="type-digits"
          style={{ textAlign: "center" }}
        />
      </Card>
      <Note tone="danger" icon="alert-circle" text={failure?.message} />
      <Button
        label={failure ? "Try again" : "Check"}
        icon="search-outline"
        disabled={!isValid}
        onPress={submit}
      />
    </>
  );
}
