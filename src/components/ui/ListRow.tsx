import type { ReactNode } from "react";
import { Text, View, type PressableProps } from "react-native";
import { useTextWidth } from "@/hooks/useTextWidth";
import type { ColorName } from "@/theme/colors";
import type { IconName } from "@/theme/fonts";
import { RAISED } from "./Card";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

// Below this, long names and barcodes need the whole width of the row.
const ROOM_BESIDE_TILE = 240;

interface Props extends PressableProps {
  title: string;
  icon: IconName;
  tile?: { soft: string; iconColor: ColorName };
  caption?: ReactNode;
  /** A red line under the caption. */
  mark?: string;
}

export function ListRow({ title, icon, tile, caption, mark, ...props }: Props): ReactNode {
  const hasRoom = useTextWidth() >= ROOM_BESIDE_TILE;
  return (
    <Touchable
      className={`gap-3 rounded-card p-3.5 ${RAISED} ${hasRoom ? "flex-row items-center" : ""}`}
      {...props}
    >
      <View
        className={`size-11 items-center justify-center rounded-tile ${tile?.soft ?? "bg-tint"}`}
      >
        <Icon name={icon} color={tile?.iconColor} size={22} />
      </View>
      <View className={hasRoom ? "flex-1" : "w-full"}>
        <Text className="type-strong text-heading">{title}</Text>
        <Text className="type-caption text-muted">{caption}</Text>
        {mark ? <Text className="type-label text-danger">{mark}</Text> : null}
      </View>
      {hasRoom && <Icon name="chevron-forward" color="muted" />}
    </Touchable>
  );
}
