// Runs on install. Cuts the fonts down to the letters and icons that the app draws.
import glyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";
import { ICON_NAMES } from "./icon-names";

const WEIGHTS = ["500Medium", "700Bold", "800ExtraBold"];

// Western European text. The phone's own font draws any other letter.
const LATIN_1 = String.fromCodePoint(...Array.from({ length: 256 }, (_, codePoint) => codePoint));
const LETTERS = `${LATIN_1}ŒœŸ–—‘’“”•…€™₦₵`;

async function trim(source: string, characters: string, name: string): Promise<void> {
  const options = { targetFormat: "sfnt", keepFeatures: ["kern"] } as const;
  const font = await subsetFont(await readFile(require.resolve(source)), characters, options);
  await writeFile(`trimmed/${name}.ttf`, font);
}

async function trimAll(): Promise<void> {
  await mkdir("trimmed", { recursive: true });
  for (const weight of WEIGHTS) {
    await trim(
      `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`,
      LETTERS,
      weight,
    );
  }
  const icons = Object.fromEntries(ICON_NAMES.map((name) => [name, glyphs[name]]));
  await trim(
    "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf",
    String.fromCodePoint(...Object.values(icons)),
    "icons",
  );
  await writeFile("trimmed/glyphs.json", JSON.stringify(icons));
}

void trimAll();
