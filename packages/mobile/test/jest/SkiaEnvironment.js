const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo's phone environment with CanvasKit, Skia's WebAssembly build, loaded. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit recognizes colors with `instanceof`, so tests must share its constructor.
    this.global.Float32Array = Float32Array;
    this.global.CanvasKit = await initCanvasKit();
  }
};
