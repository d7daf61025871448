module.exports = {
  workspaces: {
    '.': {
      entry: [
        'dev/device/index.js',
        'dev/preview/main.tsx',
        // Codegen reads the exported `Spec` types.
        'src/shared/native/specs/*.ts',
        '{src,dev}/**/*.test.{ts,tsx}',
        'e2e/**/*.{spec,screens}.ts',
        'bench/{runSuite,suites/*,mail/indexMaildir,relay/runKeychimeServer}.ts',
      ],
      ignoreDependencies: [
        // Named as strings in dev/server/createViteConfig.ts.
        '@babel/preset-flow',
        '@babel/preset-react',
        '@babel/preset-typescript',
        'react-native-web',
        // Loaded by React Native's Babel preset and command line.
        '@babel/runtime',
        '@react-native/community-cli-plugin',
      ],
    },
  },
  ignoreBinaries: ['notmuch', 'ntfy', 'pg_config'],
};
