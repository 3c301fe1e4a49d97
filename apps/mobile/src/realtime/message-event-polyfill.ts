// partysocket constructs a MessageEvent for each message, and React Native has no such global.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, options: { data: unknown }) {
      super(type);
      this.data = options.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
