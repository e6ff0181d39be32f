import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { Animated, Modal, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "./Heading";
import { RoundButton } from "./RoundButton";

const RISE = 60;

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Open while it is mounted. The scrim, Escape and Android's back button close it. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <View
          className="min-h-24 grow"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
          <View
            className="w-full max-w-120 shrink self-center rounded-t-hero border border-b-0 border-cardEdge bg-canvas"
            style={{ paddingBottom: bottom }}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3.5 p-5.5"
            >
              <View className="flex-row items-center gap-3">
                <Heading size="lead" className="flex-1">
                  {title}
                </Heading>
                <RoundButton label="Close" icon="close" onPress={onClose} />
              </View>
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
