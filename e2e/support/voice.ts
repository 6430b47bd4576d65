// Stands in for the browser's recognizer, under the real library: on release it reports `window.heard`.
export const FAKE_RECOGNIZER = `window.webkitSpeechRecognition = class extends EventTarget {
  start() {}
  abort() {}
  stop() {
    const results = [Object.assign([{ transcript: window.heard, confidence: 1 }], { isFinal: true })];
    const [type, detail] = window.heard ? ["result", { resultIndex: 0, results }] : ["error", { error: "not-allowed" }];
    this.dispatchEvent(Object.assign(new Event(type), detail));
    this.dispatchEvent(new Event("end"));
  }
}`;

export async function saySomething(phone, words) {
  await phone.page.evaluate((heard) => void (window.heard = heard), words);
  await phone.page.getByRole("button", { name: "Hold to say the score" }).hover();
  await phone.page.mouse.down();
  await phone.see("Listening…");
  await phone.page.mouse.up();
}
