const WORKLETS = /^react-native-worklets(\/|$)/;

// The worklets library's own resolver also matches the folders that pnpm names after it.
module.exports = (request, options) => {
  const inWorklets =
    WORKLETS.test(request) || options.basedir.includes("/node_modules/react-native-worklets/");
  const extensions = options.extensions?.filter((name) => !(inWorklets && name.includes("native")));
  return options.defaultResolver(request, { ...options, extensions });
};
