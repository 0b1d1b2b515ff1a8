import { defineConfig } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// Each layer of src/ may import only those after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "data",
  "domain",
  "utils",
  "constants",
];
const TESTS = ["**/__tests__/**", "**/*.jest.js"];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  { target: "./src", from: ["./platform", "./server"] },
  { target: "./platform", from: ["./server", "./src/screens", "./src/components"] },
  {
    target: "./server",
    from: ["./platform", ...LAYERS.slice(0, 6).map((layer) => `./src/${layer}`)],
  },
  {
    target: ["./src", "./platform", "./server", "./scripts", "./App.js", "./index.js"],
    from: ["./dev", "./test"],
  },
];

const message = "Hermes lacks this, so it would throw on a tablet.";
const MISSING_IN_HERMES = [
  ...[
    "toSorted",
    "union",
    "intersection",
    "difference",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property, message })),
  ...[
    "Object.groupBy",
    "Map.groupBy",
    "Array.fromAsync",
    "Promise.withResolvers",
    "crypto.randomUUID",
    "Intl.RelativeTimeFormat",
    "Intl.PluralRules",
    "Intl.ListFormat",
    "Intl.Segmenter",
  ].map((name) => ({ object: name.split(".")[0], property: name.split(".")[1], message })),
  { property: "localeCompare", message: "Far too slow on Hermes: compare foldText keys." },
];
const ITERATOR_HELPER =
  "CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]";

export default defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "assets/generated/", "test-results/"] },
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/named": "error",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" },
      ],
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-use-before-define": ["error", { variables: false }],
    },
  },
  { ignores: TESTS, rules: { "import/no-restricted-paths": ["error", { zones }] } },
  {
    files: ["src/**", "platform/**", "App.js"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER, message }],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Modal", "Alert"],
          message: "It would cover the timer banner: open an overlay.",
        },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo*", "node:*"] }],
    },
  },
  {
    files: [
      "server/**",
      "scripts/**",
      "dev/**",
      "test/**",
      "e2e/**",
      "bench/**",
      "*.cjs",
      ...TESTS,
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
