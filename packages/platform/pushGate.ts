export type Push = {
  id: string;
  title: string;
  body: string;
  /** Sounds the siren and stays on screen. Any other push is a notification alone. */
  urgent: boolean;
};

export type PushGate = {
  /** Asks for leave to notify, and resolves to the token by which this phone is reached. */
  register: () => Promise<string>;
  /** Returns a function that stops listening. */
  onReceive: (listener: (push: Push) => void) => () => void;
};
