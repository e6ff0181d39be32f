import type { PropsWithChildren, ReactNode } from "react";
import { Text, View } from "react-native";
import type { IconName } from "@/theme/fonts";
import { Button } from "./Button";
import { Heading } from "./Heading";
import { Icon } from "./Icon";

interface Props extends PropsWithChildren {
  icon: IconName;
  text: string;
  title?: string;
}

/** Stands where content would be: an icon, one sentence, and what to do next. */
export function Placard({ icon, text, title, children }: Props): ReactNode {
  return (
    <View className="grow justify-center gap-3.5 py-6">
      <View className="size-18 items-center justify-center self-center rounded-pill bg-tint">
        <Icon name={icon} size={32} />
      </View>
      {title ? (
        <Heading size="lead" className="text-center">
          {title}
        </Heading>
      ) : null}
      <Text className="type-body text-center text-muted">{text}</Text>
      {children}
    </View>
  );
}

export function FailurePlacard({
  message,
  retry,
}: {
  message: string;
  retry: () => void;
}): ReactNode {
  return (
    <Placard icon="alert-circle-outline" text={message}>
      <Button label="Try again" icon="refresh" onPress={retry} />
    </Placard>
  );
}
