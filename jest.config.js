// Packages that ship JSX or ES modules, by the start of their names.
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@noble",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.jest.js"],
  modulePathIgnorePatterns: ["<rootDir>/(dev/)?(dist|\\.cache)/"],
  setupFiles: ["<rootDir>/platform/__tests__/likeHermes.js"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform },
        // Metro handles import() in the app; under Jest it has to become a require().
        plugins: ["@babel/plugin-transform-dynamic-import"],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
});

// A first run compiles React Native inside whichever test needs it first.
export default { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
