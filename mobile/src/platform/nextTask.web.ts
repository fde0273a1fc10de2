import type * as Phone from './nextTask';

// A hidden tab slows its timers to one a second, or one a minute, but not its messages.
export const nextTask: typeof Phone.nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
