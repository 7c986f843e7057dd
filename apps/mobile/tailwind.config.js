const palette = require("./src/theme/palette.json");

const family = (name) => [name, "system-ui", "sans-serif"];

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight of Outfit is a font of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      normal: family("Outfit_400Regular"),
      medium: family("Outfit_500Medium"),
      semibold: family("Outfit_600SemiBold"),
      bold: family("Outfit_700Bold"),
    },
  },
};
