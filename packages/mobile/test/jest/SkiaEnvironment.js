const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const copyIfArray = (value) => (Array.isArray(value) ? Array.from(value) : value);

/** jest-expo's phone environment with CanvasKit, Skia's WebAssembly build, loaded. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    const canvasKit = await initCanvasKit();
    this.global.CanvasKit = canvasKit;

    // CanvasKit recognizes a color and a list of colors with `instanceof`, and tests run in another
    // realm. They share its Float32Array, and their arrays are copied into its realm.
    this.global.Float32Array = Float32Array;
    for (const name of Object.keys(canvasKit.Shader).filter((key) =>
      /^Make.*Gradient$/.test(key),
    )) {
      const makeGradient = canvasKit.Shader[name];
      canvasKit.Shader[name] = (...values) => makeGradient(...values.map(copyIfArray));
    }
  }
};
