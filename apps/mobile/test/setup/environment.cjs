const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];
  #isTornDown = false;

  async setup() {
    await super.setup();
    // jest-expo replaces the network globals with stubs. The setup file restores these.
    this.global.nodeNetworkGlobals = {
      fetch,
      Request,
      Response,
      Headers,
      AbortController,
      WebSocket,
    };

    for (const functionName of ['setTimeout', 'setInterval']) {
      this.global[functionName] = (...parameters) => {
        const timer = globalThis[functionName](...parameters);
        this.#timers.push(timer);
        return this.#isTornDown ? timer.close() : timer;
      };
    }
  }

  /** Libraries leave timers, such as the query cache's, that on a phone end with the process. */
  async teardown() {
    this.#isTornDown = true;
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
