const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Keeps Node's network globals, which jest-expo replaces with stubs, for the setup file. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = {
      fetch,
      Request,
      Response,
      Headers,
      AbortController,
      WebSocket,
    };
  }
};
