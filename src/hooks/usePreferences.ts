import type { Market } from "@hakika/core/vocabulary";
import { useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import type { Settings } from "@/services/settings.service";
import type { ThemeChoice } from "@/theme/themes";

interface Preferences extends Settings {
  error?: string;
  setTheme: (theme: ThemeChoice) => void;
  setCurrentCountry: (country: Market) => void;
  setDefaultCountry: (country: Market) => void;
}

export function usePreferences(): Preferences {
  const { settings } = useServices();
  const [error, setError] = useState<string>();

  function change(changes: Partial<Settings>): void {
    settings.change(changes).then(
      () => setError(undefined),
      () => setError("This choice could not be saved, so it lasts only until you close Hakika."),
    );
  }

  return {
    ...useSettings(),
    error,
    setTheme: (theme) => change({ theme }),
    setCurrentCountry: (country) => change({ lastCountryUsed: country }),
    setDefaultCountry: (country) => change({ country, lastCountryUsed: country }),
  };
}
