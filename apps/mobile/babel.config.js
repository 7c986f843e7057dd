module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest has no import() of its own; Metro does.
  plugins: api.env("test") ? ["dynamic-import-node"] : [],
});
