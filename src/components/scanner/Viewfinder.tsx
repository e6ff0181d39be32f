import { RETAIL_SYMBOLOGIES, SQUARE_SYMBOLOGIES } from "@hakika/core/scan";
import { CameraView } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCodeReader } from "@/hooks/useCodeReader";
import { CAPPED_SCALE } from "@/theme/text-scale";
import type { Code } from "@/types/history";
import { SubHeader } from "../navigation/Headers";
import { BarButton, ButtonBar } from "../ui/ButtonBar";
import { AimingFrame } from "./AimingFrame";

const ALL_CODES = { barcodeTypes: [...RETAIL_SYMBOLOGIES, ...SQUARE_SYMBOLOGIES] };
const SQUARE_CODES = { barcodeTypes: [...SQUARE_SYMBOLOGIES] };

interface Props {
  squareOnly: boolean;
  onCode: (code: Code) => void;
  onFailure: () => void;
  onTypeInstead: () => void;
}

/** Mounted only while it is in front, so leaving frees the camera and puts the torch out. */
export function Viewfinder({ squareOnly, onCode, onFailure, onTypeInstead }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { read, hint } = useCodeReader(squareOnly, onCode);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(hint);

  return (
    <View
      role="main"
      className="flex-1 bg-cameraPanel"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar style="light" />
      <View className="absolute inset-0 items-center justify-center overflow-hidden pb-16">
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={squareOnly ? SQUARE_CODES : ALL_CODES}
          // A camera that is still starting ignores the torch.
          enableTorch={isTorchOn && isReady}
          onCameraReady={() => setIsReady(true)}
          onMountError={onFailure}
          onBarcodeScanned={read}
        />
        <AimingFrame isSquare={squareOnly} />
      </View>
      <SubHeader title={squareOnly ? "Scan square code" : "Scan barcode"} isModal isOverCamera />
      <View className="flex-1 items-center justify-end px-5.5 pb-3">
        <View role="status" className="rounded-card bg-cameraPanel px-4.5 py-3">
          <Text
            maxFontSizeMultiplier={CAPPED_SCALE}
            className="type-hint text-center text-onCamera"
          >
            {hint ?? `Point at the ${squareOnly ? "square code" : "barcode"}`}
          </Text>
        </View>
      </View>
      <ButtonBar isOverCamera>
        <BarButton
          label="Torch"
          style={{ minWidth: "30%" }}
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          variant={isTorchOn ? "cameraLit" : "cameraDark"}
          aria-pressed={isTorchOn}
          accessibilityState={{ selected: isTorchOn }}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <BarButton
          label="Type instead"
          icon="keypad"
          variant="cameraLight"
          onPress={onTypeInstead}
        />
      </ButtonBar>
    </View>
  );
}
