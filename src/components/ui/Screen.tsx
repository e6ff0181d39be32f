import type { PropsWithChildren, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A tab's page. The tab bar below it clears the bottom inset. */
export function TabScreen({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

/** A page that fills the window, and stays clear of both insets and the keyboard. */
export function FullScreen({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollBody({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3.5 px-5.5 pb-5 pt-1"
    >
      {children}
    </ScrollView>
  );
}
