// `npm run build:server`: bundles the server and its commands into server/dist/.
import { copyFileSync, readFileSync } from "node:fs";

import { build } from "esbuild";

// Packages load from node_modules at run time, except these. The server uses a small part of each,
// and dropping the rest saves about 20 MB of memory.
const TREE_SHAKEN_PACKAGES = ["@mdi/js", "date-fns"];

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: {
    main: "server/main.ts",
    verify: "server/commands/verifyCommand.ts",
    createSchool: "server/office/createSchoolCommand.ts",
  },
  outdir: "server/dist",
  bundle: true,
  platform: "node",
  mainFields: ["module", "main"],
  external: Object.keys(dependencies).filter((name) => !TREE_SHAKEN_PACKAGES.includes(name)),
  logLevel: "info",
});

copyFileSync("server/print/pdfRenderWorker.mjs", "server/dist/pdfRenderWorker.mjs");
