import js from "@eslint/js";
import boundaries from "eslint-plugin-boundaries";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

const webLibraries = ["fastify", "@fastify/*", "ws"];
const storageLibraries = ["drizzle-orm", "pg", "@electric-sql/*", "ioredis"];
const deviceLibraries = ["react", "react-*", "expo", "expo-*", "@reduxjs/*"];

const layers = [
  ...["domain", "application", "infrastructure", "http"].map((type) => ({
    type,
    pattern: `apps/api/src/modules/*/${type}`
  })),
  { type: "database", pattern: "apps/api/src/database" },
  { type: "engine", pattern: "packages/shared/src" }
];

const from = (...anyOf) => ({ element: { types: { anyOf } } });
const packages = (source) => ({ to: { module: { origin: "external", source } } });

const layerPolicies = [
  {
    from: from("engine", "domain", "application"),
    disallow: packages([...webLibraries, ...storageLibraries, ...deviceLibraries]),
    message: "A pure layer takes no adapter library: reach {{to.module.source}} through its dependencies."
  },
  {
    from: from("engine", "domain"),
    disallow: { to: from("application", "infrastructure", "http", "database") },
    message: "Rules know nothing of the layers around them."
  },
  {
    from: from("application"),
    disallow: { to: from("infrastructure", "http", "database") },
    message: "A use case gets its stores from its dependencies."
  },
  {
    from: from("http"),
    disallow: [{ to: from("infrastructure", "database") }, packages(storageLibraries)],
    message: "Routes never query the database: call a use case."
  }
];

export default tseslint.config(
  { ignores: ["**/dist/", "**/dist-native/", "**/.expo/", "data/", "apps/mobile/{ios,android}/"] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }]
    }
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: {
      globals: { process: "readonly", console: "readonly", URL: "readonly", module: "readonly" }
    }
  },
  {
    // Expo's tools load these as CommonJS.
    files: ["apps/mobile/config/*.cjs", "apps/mobile/react-native.config.js"],
    languageOptions: { globals: { require: "readonly", __dirname: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" }
  },
  {
    files: ["apps/api/src/**/*.ts", "packages/shared/src/**/*.ts"],
    plugins: { boundaries },
    settings: { "boundaries/elements": layers, "boundaries/root-path": import.meta.dirname },
    rules: {
      "boundaries/dependencies": [
        "error",
        { default: "allow", checkAllOrigins: true, policies: layerPolicies }
      ]
    }
  },
  {
    files: ["apps/api/src/modules/*/http/**/*.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name='stores']",
          message: "Routes never query the database: call a use case."
        }
      ]
    }
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" }
  }
);
