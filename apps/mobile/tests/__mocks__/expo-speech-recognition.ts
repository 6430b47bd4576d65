const handlers = {};
const allow = async () => ({ granted: true, canAskAgain: true });

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: () => true,
  getPermissionsAsync: jest.fn(allow),
  requestPermissionsAsync: jest.fn(allow),
  setAudioSessionActiveIOS: jest.fn(),
  addListener(name, handler) {
    handlers[name] = handler;
    return { remove() {} };
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn()
};

export const useSpeechRecognitionEvent = (name, handler) => void (handlers[name] = handler);
export const emit = (name, event?) => handlers[name](event);
