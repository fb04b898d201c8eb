import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

/** Carries one message at a time from any screen to the overlay that shows it. */
export function createChannel<Message>(lifetimeOf?: (message: Message) => number) {
  const Current = createContext<Message | null>(null);
  const Send = createContext<Dispatch<SetStateAction<Message | null>> | null>(null);

  function Provider({ children }: { children: ReactNode }) {
    const [message, setMessage] = useState<Message | null>(null);
    useEffect(() => {
      if (!message || !lifetimeOf) return;
      const timer = setTimeout(() => setMessage(null), lifetimeOf(message));
      return () => clearTimeout(timer);
    }, [message]);
    return (
      <Send value={setMessage}>
        <Current value={message}>{children}</Current>
      </Send>
    );
  }

  function useSend() {
    const send = useContext(Send);
    if (!send) throw new Error('UiProvider is missing above this component.');
    return send;
  }

  const useMessage = () => useContext(Current);

  return { Provider, useSend, useMessage };
}
