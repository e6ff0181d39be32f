import type { CheckMethod } from "@hakika/core/verdict";
import { router, useNavigation } from "expo-router";
import { useRef, useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { vibrateFor } from "@/lib/haptics";
import type { CheckResult, Code } from "@/types/history";
import { explain } from "@/utils/errors";
import { useAnnouncement } from "./useAnnouncement";

interface Checker {
  check: (code: Code) => void;
  failure?: { message: string; retry: () => void };
}

/** Checks one code and opens its Result. The camera and the keyboard both end here. */
export function useCheck(method: CheckMethod): Checker {
  const services = useServices();
  const navigation = useNavigation();
  const countryAtScan = useSettings().lastCountryUsed;
  const [failure, setFailure] = useState<{ message: string; code: Code }>();
  // Stays set after a success, as the screen can still be tapped while it leaves.
  const hasStarted = useRef(false);
  useAnnouncement(failure?.message);

  function show({ id, verdict }: CheckResult): void {
    if (!navigation.isFocused()) return;
    if (method === "camera" || verdict === "warning") vibrateFor(verdict);
    // Takes the place of this screen and of any Result below it, so the stack never grows.
    router.dismissTo({ pathname: "/result/[id]", params: { id } });
  }

  function check(code: Code): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    services
      .check({ barcode: code.barcode, pack: code.pack, method, countryAtScan })
      .then(show, (error: unknown) => {
        hasStarted.current = false;
        setFailure({ message: explain(error), code });
      });
  }

  return {
    check,
    failure: failure && { message: failure.message, retry: () => check(failure.code) },
  };
}
