// partysocket copies each message with the global MessageEvent, which React Native does not define.
// The copy goes to `addEventListener` listeners only; `onmessage` receives the original.
globalThis.MessageEvent ??= Event as unknown as typeof MessageEvent;
