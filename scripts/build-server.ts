import { build } from "esbuild";
import { existsSync, readFileSync } from "node:fs";
import { cp, writeFile } from "node:fs/promises";
import { join } from "node:path";

interface Manifest {
  name: string;
  version: string;
  engines?: Record<string, string>;
  dependencies: Record<string, string>;
}

const ROOT = join(__dirname, "..");
const SERVER = join(ROOT, "server");

function readManifest(folder: string): Manifest {
  return JSON.parse(readFileSync(join(folder, "package.json"), "utf8")) as Manifest;
}

// npm hoists a workspace's package to the root unless another version is already there.
function installedVersion(name: string): string {
  const nested = join(SERVER, "node_modules", name);
  return readManifest(existsSync(nested) ? nested : join(ROOT, "node_modules", name)).version;
}

/** Writes a folder that runs anywhere after `npm install`: the API, the command and migrations. */
export async function buildServer(outDir: string): Promise<void> {
  const { name, version, dependencies } = readManifest(SERVER);
  const packages = Object.keys(dependencies).filter((dependency) => dependency !== "@hakika/core");

  await build({
    entryPoints: [join(SERVER, "main.ts"), join(SERVER, "cli.ts")],
    outdir: outDir,
    bundle: true,
    platform: "node",
    target: "node20",
    external: packages,
  });
  await cp(join(SERVER, "migrations"), join(outDir, "migrations"), { recursive: true });

  const manifest = {
    name,
    version,
    private: true,
    engines: readManifest(ROOT).engines,
    scripts: { start: "node main.js", catalogue: "node cli.js" },
    dependencies: Object.fromEntries(packages.map((each) => [each, installedVersion(each)])),
  };
  await writeFile(join(outDir, "package.json"), `${JSON.stringify(manifest, null, 2)}\n`);
}
