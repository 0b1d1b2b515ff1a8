import { join } from "node:path";
import { expoExport, ROOT } from "../../scripts/expo.js";

// The dev entry as static files, so that the tests get its printer without a running bundler.
expoExport(["--platform", "web", "--no-minify", "--output-dir", "dist"], join(ROOT, "dev"));
