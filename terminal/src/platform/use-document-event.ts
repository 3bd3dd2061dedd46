import { useEffect, useEffectEvent } from 'react';

export function useDocumentEvent<Type extends keyof DocumentEventMap>(
  type: Type,
  listener: (event: DocumentEventMap[Type]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener(type, (event) => handleEvent(event), { signal: controller.signal });
    return () => controller.abort();
  }, [type]);
}
