module.exports = api => ({
  // The preset would add the worklets plugin with default options; it is configured below instead.
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      {
        // Bundle Mode lets the code runner's worklet call the interpreter, an imported module.
        bundleMode: !api.env('test'),
        importForwarding: { relativePaths: ['workletCodeRunner.ts'] },
      },
    ],
  ],
});
