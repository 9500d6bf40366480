const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo's phone environment with CanvasKit, Skia's WebAssembly build, loaded. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
  }
};
