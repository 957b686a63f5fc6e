const TRANSFORMED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "kysely",
  "@shopify/flash-list",
];

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "\\.css$": "<rootDir>/testing/standIns/styleSheet.ts",
      "^ofetch$": "<rootDir>/../node_modules/ofetch/dist/index.cjs",
      "^@/(.*)$": "<rootDir>/$1",
      ...preset.moduleNameMapper,
    },
    modulePathIgnorePatterns: ["<rootDir>/(dist|\\.expo)/"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
      // Data, which Babel would take many seconds over.
      "\\.json$",
    ],
    setupFilesAfterEnv: ["<rootDir>/testing/setUp.ts"],
  };
}

// On a cold cache, the first test of a run waits for Babel to transform the whole app.
module.exports = { projects: ["ios", "android"].map(project), testTimeout: 360_000 };
