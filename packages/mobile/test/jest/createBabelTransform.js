/** Returns Jest's `transform` entry that compiles code as Metro does for `platform`. */
function createBabelTransform(platform) {
  return {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('../../babel.config.js'),
        babelrc: false,
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  };
}

module.exports = { createBabelTransform };
